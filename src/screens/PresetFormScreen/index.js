export { PresetFormScreen } from './PresetFormScreen'
