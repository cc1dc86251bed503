import { StyleSheet, View } from 'react-native'

import { Figure, FigureRow, useIsNarrow } from '../../components'

const MIN_THREE_COLUMN_WIDTH = 290

/** Lays `figures` (the props of Figure) out in columns that line up from row to row. */
export function FigureGrid({ figures }) {
  const [isNarrow, onLayout] = useIsNarrow(MIN_THREE_COLUMN_WIDTH)
  return (
    <View onLayout={onLayout}>
      <FigureRow>
        {figures.map((figure) => (
          <Figure key={figure.label} style={isNarrow ? styles.half : styles.third} {...figure} />
        ))}
      </FigureRow>
    </View>
  )
}

const styles = StyleSheet.create({
  half: { flexGrow: 0, minWidth: '48%' },
  third: { flexGrow: 0, minWidth: '31%' },
})
