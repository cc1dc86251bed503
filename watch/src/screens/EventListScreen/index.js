export * from './EventDetailScreen'
export * from './EventListScreen'
