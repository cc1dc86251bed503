export * from './EventFormScreen'
