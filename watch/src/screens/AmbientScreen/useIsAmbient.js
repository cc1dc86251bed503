import { useSyncExternalStore } from 'react'

import { useServices } from '../../../../src/components/ServicesContext'

export function useIsAmbient() {
  const { ambient } = useServices()
  return useSyncExternalStore(ambient.onChange, ambient.isAmbient)
}
