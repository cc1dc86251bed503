export * from './months'
export * from './seasons'
export * from './totals'
