export const DARK_KEY_COLORS = {
  background: '#0A1210',
  surface: '#15211C',
  text: '#EAF2EC',
  secondaryText: '#9AAEA3',
  appBar: '#0D3324',
  primary: '#B6F23A',
  onPrimary: '#0A1210',
  primaryContainer: '#1F3528',
  error: '#FF8A80',
  warning: '#FFC65C',
}
