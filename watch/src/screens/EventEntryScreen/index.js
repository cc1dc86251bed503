export * from './EventEntryScreen'
