import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectMatch } from '../../redux'

/**
 * Returns `{ number, setNumber }` for the next kick. Any change of the match clears the number. Call
 * it in a component that stays mounted in ambient mode: the wrist is lowered during the kick.
 */
export function useNextKicker() {
  const match = useSelector(selectMatch)
  const [choice, setChoice] = useState(null)
  return {
    number: choice && choice.match === match ? choice.number : null,
    setNumber: (number) => setChoice({ match, number }),
  }
}
