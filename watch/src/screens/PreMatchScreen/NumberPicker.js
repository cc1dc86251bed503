import { useState } from 'react'

import { useI18n } from '../../../../src/i18n'
import {
  COLORS,
  Grid,
  GridCell,
  Icon,
  Keypad,
  Label,
  ListHeader,
  ScrollList,
} from '../../components'

/** Offers the usual `choices` in a grid. With a `keypadRange`, any number in it can be typed. */
export function NumberPicker({ title, choices, value, keypadRange, onPick, onBack }) {
  const { t } = useI18n()
  const [isKeypadOpen, setIsKeypadOpen] = useState(false)

  if (isKeypadOpen) {
    const { min, max } = keypadRange
    const getError = (number) =>
      number < min || number > max ? t('keypad.range', keypadRange) : null
    return <Keypad getError={getError} onConfirm={onPick} onBack={() => setIsKeypadOpen(false)} />
  }

  return (
    <ScrollList isFlat header={<ListHeader title={title} onBack={onBack} />}>
      <Grid>
        {keypadRange && (
          <GridCell
            testID="watch-open-keypad"
            label={t('keypad.open')}
            onPress={() => setIsKeypadOpen(true)}
          >
            <Icon name="dialpad" />
          </GridCell>
        )}
        {choices.map((choice) => (
          <GridCell
            key={choice}
            testID={`watch-choice-${choice}`}
            role="radio"
            aria-checked={choice === value}
            label={String(choice)}
            tone={choice === value ? 'primary' : 'neutral'}
            onPress={() => onPick(choice)}
          >
            <Label isFigure size={24} color={choice === value ? COLORS.onBright : COLORS.text}>
              {choice}
            </Label>
          </GridCell>
        ))}
      </Grid>
    </ScrollList>
  )
}
