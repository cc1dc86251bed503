export * from './backupFormat'
export * from './mergeRules'
