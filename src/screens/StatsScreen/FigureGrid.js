import { PixelRatio, StyleSheet, View } from 'react-native'

import { Figure, useLayoutSize } from '../../components'

const MAX_COLUMN_COUNT = 3
// At the default font scale, this fits the longest word of a label.
const MIN_COLUMN_WIDTH = 96

function getColumnCount(width) {
  if (width === 0) return MAX_COLUMN_COUNT
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * PixelRatio.getFontScale()))
  return Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount))
}

/** Lays `figures` (the props of Figure) out in equal columns. The last fills the rest of its row. */
export function FigureGrid({ figures }) {
  const [{ width }, onLayout] = useLayoutSize()
  const flexBasis = `${Math.floor(100 / getColumnCount(width))}%`
  return (
    <View style={styles.grid} onLayout={onLayout}>
      {figures.map((figure, index) => (
        <Figure
          key={figure.label}
          style={[styles.cell, { flexBasis, flexGrow: index === figures.length - 1 ? 1 : 0 }]}
          {...figure}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  cell: { paddingEnd: 4 },
})
