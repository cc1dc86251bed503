export * from './MatchesScreen'
