export const LIGHT_KEY_COLORS = {
  background: '#F3F6F2',
  surface: '#FFFFFF',
  text: '#10201A',
  secondaryText: '#56675E',
  appBar: '#0B5D3B',
  primary: '#0B5D3B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1F2E6',
  error: '#B3261E',
  warning: '#7A4B00',
}
