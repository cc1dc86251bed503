import { Pressable, StyleSheet, Text, View } from 'react-native'

import { FONT_FAMILIES } from '../../src/theme/tokens'

export function PanelButton({ label, isSelected, onPress }) {
  return (
    <Pressable
      role="button"
      aria-pressed={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.buttonLabel, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  )
}

export function PanelRow({ label, children }) {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text style={styles.rowLabel}>{label}</Text>
      <View style={styles.buttons}>{children}</View>
    </View>
  )
}

/** `options` is [[value, label]]. */
export function PanelChoice({ label, options, value, onChange }) {
  return (
    <PanelRow label={label}>
      {options.map(([optionValue, optionLabel]) => (
        <PanelButton
          key={optionLabel}
          label={optionLabel}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </PanelRow>
  )
}

export function PanelGroup({ title, children }) {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  )
}

export function PanelText({ children }) {
  return <Text style={styles.text}>{children}</Text>
}

const text = { fontFamily: FONT_FAMILIES.medium, fontSize: 13, color: '#10201A' }

const styles = StyleSheet.create({
  group: { gap: 8, padding: 14, borderRadius: 16, backgroundColor: '#FFFFFF' },
  title: { ...text, fontFamily: FONT_FAMILIES.semiBold, fontSize: 15 },
  text,
  row: { flexDirection: 'row', gap: 8 },
  rowLabel: { ...text, width: 88, paddingTop: 6, color: '#56675E' },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: 14,
    backgroundColor: '#E1F2E6',
  },
  selected: { backgroundColor: '#0B5D3B' },
  pressed: { opacity: 0.6 },
  buttonLabel: { ...text, color: '#0B5D3B' },
  selectedLabel: { color: '#FFFFFF' },
})
