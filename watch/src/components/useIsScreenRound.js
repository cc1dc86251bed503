import { useServices } from '../../../src/components/ServicesContext'

export function useIsScreenRound() {
  return useServices().system.isScreenRound
}
