import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import * as z from 'zod/mini'

import {
  Button,
  createTextFieldSchema,
  FormScreen,
  FormTextInput,
  showToast,
  useServices,
} from '../../../components'
import { useI18n } from '../../../i18n'
import { MAX_LENGTHS, RANGES } from '../../../schemas'
import { getNextFreeNumber, normalizeDigits } from '../../../squad'
import { createIntegerFieldSchema } from '../presetDraft'
import { useDraftField } from '../useDraftField'

function createPlayerSchema(otherPlayers, t) {
  const findHolder = (number) => otherPlayers.find((player) => player.number === number)
  return z.object({
    number: z.pipe(
      z.transform((text) => Number(normalizeDigits(text))),
      createIntegerFieldSchema(RANGES.playerNumber, t('squad.player.numberRange')).check(
        z.refine((number) => !findHolder(number), {
          error: ({ input }) => t('squad.player.numberTaken', { name: findHolder(input).name }),
        }),
      ),
    ),
    name: createTextFieldSchema(MAX_LENGTHS.name, t).check(
      z.minLength(1, t('squad.player.nameRequired')),
    ),
  })
}

function createFormValues(players, player) {
  return {
    number: String(player?.number ?? getNextFreeNumber(players) ?? ''),
    name: player?.name ?? '',
  }
}

export function PlayerScreen({ route }) {
  const { t } = useI18n()
  const { random } = useServices()
  const { side, playerId } = route.params
  const [players, setPlayers] = useDraftField(`${side}Players`)
  const editedPlayer = players.find(({ id }) => id === playerId)
  const otherPlayers = players.filter(({ id }) => id !== playerId)
  const form = useForm({
    defaultValues: createFormValues(players, editedPlayer),
    resolver: zodResolver(createPlayerSchema(otherPlayers, t)),
  })

  function savePlayer(values) {
    const newPlayers = editedPlayer
      ? players.map((player) => (player.id === playerId ? { ...player, ...values } : player))
      : [...players, { id: random.createId(), ...values }]
    setPlayers(newPlayers)
    return newPlayers
  }

  function saveAndAddAnother(values) {
    form.reset(createFormValues(savePlayer(values)), { keepFieldsRef: true })
    showToast(t('squad.player.added', { name: values.name }))
  }

  const submitAndContinue = form.handleSubmit(saveAndAddAnother)

  return (
    <FormScreen
      title={editedPlayer ? t('squad.player.editTitle') : t('squad.addPlayer')}
      form={form}
      onSave={savePlayer}
    >
      <FormTextInput
        control={form.control}
        name="number"
        label={t('squad.player.number')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextInput
        control={form.control}
        name="name"
        label={t('squad.player.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!editedPlayer}
        {...(!editedPlayer && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: submitAndContinue,
        })}
      />
      {!editedPlayer && (
        <Button
          mode="tonal"
          icon="plus"
          label={t('squad.player.addAnother')}
          onPress={submitAndContinue}
        />
      )}
    </FormScreen>
  )
}
