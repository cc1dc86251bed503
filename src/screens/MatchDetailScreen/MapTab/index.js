export { MapTab } from './MapTab'
