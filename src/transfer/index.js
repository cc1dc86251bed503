export { digestSchema } from './messages'
export { createPhoneTransfer } from './phoneTransfer'
export { getPresetDigest } from './presetDigest'
export { createWatchTransfer } from './watchTransfer'
