export * from './MatchDetailScreen'
