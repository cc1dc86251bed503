import { createContext, useContext, useMemo, useState } from 'react'

import { useFeedback } from './FeedbackProvider'

export const RouterContext = createContext(null)

/**
 * Returns { route, router } for the screens opened above the one that the match state selects.
 * `route` is `{ name, params }` or undefined. The stack is emptied whenever `resetKey` changes.
 */
export function useRouteStack(resetKey) {
  const { hideNotice } = useFeedback()
  const [routes, setRoutes] = useState([])
  const [lastResetKey, setLastResetKey] = useState(resetKey)
  if (resetKey !== lastResetKey) {
    setLastResetKey(resetKey)
    setRoutes([])
  }

  const router = useMemo(
    () => ({
      open(name, params) {
        hideNotice()
        setRoutes((stack) => [...stack, { name, params }])
      },
      close: () => setRoutes((stack) => stack.slice(0, -1)),
      closeAll: () => setRoutes([]),
    }),
    [hideNotice],
  )
  return { route: routes.at(-1), router }
}

/** Returns { open(name, params?), close(), closeAll() }. */
export function useRouter() {
  return useContext(RouterContext)
}
