export * from './ReplayScreen'
