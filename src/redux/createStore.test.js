import * as fc from 'fast-check'

import { buildMatch, buildPreset } from '../../test/matchBuilders'
import { startPhoneStore } from '../../test/stores/startPhoneStore'
import { buildEncodedWorkout } from '../../test/stores/startStores'
import { serializeBackup } from '../storage'
import {
  deleteMatch,
  editMatch,
  loadMatch,
  loadWorkout,
  selectAllPresets,
  selectDamagedMatchIds,
  selectMatchSummaries,
  upsertPreset,
} from '.'

const encodedWorkout = buildEncodedWorkout()

async function createBackupText(match) {
  let text = ''
  for await (const line of serializeBackup([{ type: 'match', match, encodedWorkout }], '')) {
    text += line
  }
  return text
}

const OPERATIONS = {
  receive: (phone, id) => phone.receiveMatch({ id }, encodedWorkout),
  delete: (phone, id) => phone.dispatch(deleteMatch(id)),
  edit: (phone, id) => phone.dispatch(editMatch(id, ({ venue }) => ({ venue: `${venue}x` }))),
  import: async (phone, id) =>
    phone.importBackupText(await createBackupText(buildMatch({ id, revision: 2, venue: 'B' }))),
  savePreset(phone, id) {
    phone.dispatch(upsertPreset({ ...buildPreset({ id }), squad: [] }))
    return phone.flush()
  },
}

const operationArbitrary = fc.record({
  type: fc.constantFrom(...Object.keys(OPERATIONS)),
  id: fc.constantFrom('id-1', 'id-2'),
})

/** Resolves to whether the operation was confirmed to the user. */
function runOperation(phone, { type, id }) {
  return OPERATIONS[type](phone, id).then(
    () => true,
    () => false,
  )
}

/** Returns everything that the user can see, as text. */
async function readVisibleState(phone) {
  const summaries = phone.select(selectMatchSummaries)
  const matches = []
  for (const { id } of summaries) {
    matches.push([await phone.dispatch(loadMatch(id)), await phone.dispatch(loadWorkout(id))])
  }
  const damagedIds = phone.select(selectDamagedMatchIds)
  return JSON.stringify({ summaries, matches, damagedIds, presets: phone.select(selectAllPresets) })
}

test('a restart between any two writes loses no confirmed operation and applies none in part', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { maxLength: 5 }),
    operationArbitrary,
    async (earlierOperations, operation) => {
      const phone = await startPhoneStore()
      for (const earlierOperation of earlierOperations) await runOperation(phone, earlierOperation)
      const storedData = phone.getStoredData()
      const stateBefore = await readVisibleState(phone)
      const getWriteCount = () => phone.files.counts.write + phone.keyValueStorage.counts.write
      const earlierWriteCount = getWriteCount()
      await runOperation(phone, operation)
      const stateAfter = await readVisibleState(phone)

      for (let count = 0; count <= getWriteCount() - earlierWriteCount; count += 1) {
        const interruptedPhone = await startPhoneStore(storedData)
        interruptedPhone.faults.remainingWriteCount = count
        const isConfirmed = await runOperation(interruptedPhone, operation)
        const restartedPhone = await startPhoneStore(interruptedPhone.getStoredData())
        const allowedStates = isConfirmed ? [stateAfter] : [stateBefore, stateAfter]
        expect(allowedStates).toContain(await readVisibleState(restartedPhone))
      }
    },
  )
  await fc.assert(property, { seed: 1, numRuns: 100 })
})
