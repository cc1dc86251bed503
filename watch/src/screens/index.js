export * from './CurrentScreen'
export * from './StorageErrorScreen'
