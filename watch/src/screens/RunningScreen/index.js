export * from './RunningScreen'
