export * from './WatchGuideScreen'
