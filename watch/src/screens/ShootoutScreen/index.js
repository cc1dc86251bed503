export * from './ShootoutScreen'
export * from './useNextKicker'
