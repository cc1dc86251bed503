import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { Kit } from '../../../../src/components/Kit'
import { useI18n } from '../../../../src/i18n'
import { getAvailableEventTypes } from '../../../../src/match'
import {
  Card,
  COLORS,
  EventSymbol,
  IconButton,
  Label,
  Tile,
  TileRow,
  useBackAction,
} from '../../components'
import { selectMatch } from '../../redux'

const TYPE_ROWS = [
  ['goal', 'sub'],
  ['yellow', 'sinBin', 'red'],
]

const TILE_PROPS = {
  goal: { tone: 'primary', icon: 'soccer' },
  sub: { icon: 'swap-vertical' },
  yellow: { tone: 'yellowCard', children: <Card color={COLORS.onBright} size={24} /> },
  sinBin: { children: <EventSymbol type="sinBin" size={21} /> },
  red: { tone: 'redCard', children: <Card color={COLORS.text} size={24} /> },
}

export function EventTypeChoice({ team, title, onChoose, onCancel }) {
  const { t } = useI18n()
  const availableTypes = getAvailableEventTypes(useSelector(selectMatch))
  const rows = TYPE_ROWS.map((row) => row.filter((type) => availableTypes.includes(type))).filter(
    (row) => row.length > 0,
  )
  useBackAction(onCancel)

  return (
    <View testID="watch-event-type-screen" style={styles.screen}>
      <View style={styles.title}>
        <Kit colors={team.colors} size={15} />
        <Label role="heading">{title}</Label>
      </View>
      <View style={styles.tiles}>
        {rows.map((row) => (
          <TileRow key={row[0]}>
            {row.map((type) => (
              <Tile
                key={type}
                testID={`watch-event-type-${type}`}
                label={t(`entry.types.${type}`)}
                onPress={() => onChoose(type)}
                {...TILE_PROPS[type]}
              />
            ))}
          </TileRow>
        ))}
      </View>
      <IconButton testID="watch-back" icon="close" label={t('actions.cancel')} onPress={onCancel} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  title: { height: 33, flexDirection: 'row', alignItems: 'center', gap: 4, paddingTop: 11 },
  tiles: { height: 111, justifyContent: 'center', gap: 3 },
})
