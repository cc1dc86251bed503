export * from './fields'
export * from './matchSchema'
export * from './presetSchema'
export * from './settingsSchema'
