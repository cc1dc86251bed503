import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'

import { Kit } from '../../../../src/components/Kit'
import { useI18n } from '../../../../src/i18n'
import { getContrastingTextColor, KIT_COLORS } from '../../../../src/theme/kitColors'
import {
  COLORS,
  Grid,
  GridCell,
  Icon,
  ListHeader,
  ListRow,
  ScrollList,
  useRouter,
  useTeams,
} from '../../components'
import { changeSetup } from '../../redux'

/** One tap gives the team a plain kit. A second colour is added to the current first one. */
export function KitScreen({ side }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const { code, colors } = useTeams()[side]
  const [isSecondColor, setIsSecondColor] = useState(false)
  const currentColor = colors[isSecondColor ? 1 : 0]?.toUpperCase()

  function chooseColor(color) {
    const isTwoColorKit = isSecondColor && color !== colors[0]
    dispatch(changeSetup({ [`${side}Colors`]: isTwoColorKit ? [colors[0], color] : [color] }))
    router.close()
  }

  const header = (
    <ListHeader
      title={isSecondColor ? t('kit.secondColor') : code}
      leading={<Kit colors={colors} size={18} />}
      onBack={isSecondColor ? () => setIsSecondColor(false) : router.close}
    />
  )

  return (
    <ScrollList key={isSecondColor} testID="watch-kit-screen" isFlat header={header}>
      <Grid>
        {Object.entries(KIT_COLORS).map(([name, color]) => (
          <GridCell
            key={name}
            testID={`watch-color-${name}`}
            role="radio"
            aria-checked={color === currentColor}
            label={t(`kitColors.${name}`)}
            style={[styles.swatch, { backgroundColor: color }]}
            onPress={() => chooseColor(color)}
          >
            {color === currentColor && <Icon name="check" color={getContrastingTextColor(color)} />}
          </GridCell>
        ))}
      </Grid>
      {!isSecondColor && (
        <ListRow
          testID="watch-second-color"
          icon="circle-half-full"
          label={t('kit.secondColor')}
          onPress={() => setIsSecondColor(true)}
        />
      )}
    </ScrollList>
  )
}

const styles = StyleSheet.create({
  swatch: { borderWidth: 1, borderColor: COLORS.kitOutline },
})
