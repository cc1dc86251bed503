export * from './MatchFormScreen'
