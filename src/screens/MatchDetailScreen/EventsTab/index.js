export * from './EventsTab'
