export * from './StatsScreen'
