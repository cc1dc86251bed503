export * from './ShootoutScreen'
