export { PresetsScreen } from './PresetsScreen'
