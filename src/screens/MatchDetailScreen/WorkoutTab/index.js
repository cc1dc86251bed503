export { WorkoutTab } from './WorkoutTab'
