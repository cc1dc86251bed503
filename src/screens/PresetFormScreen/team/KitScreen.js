import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { Kit, ScrollContent, Section } from '../../../components'
import { useI18n } from '../../../i18n'
import { SIDES } from '../../../match'
import { KitClashNotice } from '../KitClashNotice'
import { useDraftField } from '../useDraftField'
import { useDraftTeam } from '../useDraftTeam'
import { ColorPicker } from './ColorPicker'
import { DraftAppBar } from './DraftAppBar'

function KitPreview({ side, isEdited }) {
  const { name, kitColors } = useDraftTeam(side)
  return (
    <View style={styles.preview}>
      <Kit colors={kitColors} size={isEdited ? 88 : 48} />
      <Text variant={isEdited ? 'titleMedium' : 'bodyMedium'} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </View>
  )
}

export function KitScreen({ route }) {
  const { t } = useI18n()
  const { side: editedSide } = route.params
  const [[mainColor, secondColor = null], setKitColors] = useDraftField(`${editedSide}Colors`)

  function changeColors(main, second) {
    setKitColors(second === null || second === main ? [main] : [main, second])
  }

  return (
    <>
      <DraftAppBar title={t('presets.kit.title')} doneTestID="kit-done" />
      <ScrollContent>
        <Section isPadded style={styles.previews}>
          {SIDES.map((side) => (
            <KitPreview key={side} side={side} isEdited={side === editedSide} />
          ))}
        </Section>
        <ColorPicker
          label={t('presets.kit.mainColor')}
          value={mainColor}
          onChange={(color) => changeColors(color, secondColor)}
          testID="main-color"
        />
        <ColorPicker
          label={t('presets.kit.secondColor')}
          value={secondColor}
          isOptional
          onChange={(color) => changeColors(mainColor, color)}
          testID="second-color"
        />
      </ScrollContent>
      <KitClashNotice isPinned />
    </>
  )
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', alignItems: 'flex-end' },
  preview: { flex: 1, alignItems: 'center' },
  name: { maxWidth: '100%' },
})
