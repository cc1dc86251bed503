import { useEffect } from 'react'

import { getNameForNumber } from './eventValues'

const PREFIXES_BY_CHANGED_FIELD = {
  side: ['player', 'playerIn'],
  playerNumber: ['player'],
  playerInNumber: ['playerIn'],
}

/** Keeps the form's name fields in step with the squad as the side and the numbers change. */
export function useSquadNames({ subscribe, setValue }, squad) {
  useEffect(() => {
    function updateNames({ name: changedField, values }) {
      if (values.recipientType === 'official') return
      for (const prefix of PREFIXES_BY_CHANGED_FIELD[changedField] ?? []) {
        const name = getNameForNumber(
          {
            side: values.side,
            numberText: values[`${prefix}Number`],
            name: values[`${prefix}Name`],
          },
          squad,
        )
        setValue(`${prefix}Name`, name, { shouldDirty: true })
      }
    }
    return subscribe({ formState: { values: true }, callback: updateNames })
  }, [subscribe, setValue, squad])
}
