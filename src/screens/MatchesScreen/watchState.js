/** Returns the key of `matches.watch` for the channel's `status`, which is null until known. */
export function getWatchState(status, isUpdateRequired) {
  if (status === null) return 'checking'
  if (!status.isSupported) return 'unsupported'
  if (isUpdateRequired) return 'updateRequired'
  if (!status.isPaired) return 'notPaired'
  if (!status.isInstalled) return 'notInstalled'
  return status.isReachable ? 'connected' : 'unreachable'
}
