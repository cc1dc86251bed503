export { KitScreen } from './KitScreen'
export { PlayerScreen } from './PlayerScreen'
export { TeamScreen } from './TeamScreen'
