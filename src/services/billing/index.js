export { createAppStore } from './appStore'
export { createBilling } from './createBilling'
export { createPlayStore } from './playStore'
