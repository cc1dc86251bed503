import { StyleSheet } from 'react-native'

import { Figure, FigureRow } from '../../components'

/** Lays `figures` (the props of Figure) out in columns that line up from row to row. */
export function FigureGrid({ figures, isOnHero }) {
  return (
    <FigureRow>
      {figures.map((figure) => (
        <Figure key={figure.label} isOnHero={isOnHero} style={styles.figure} {...figure} />
      ))}
    </FigureRow>
  )
}

const styles = StyleSheet.create({ figure: { flexGrow: 0, minWidth: '31%' } })
