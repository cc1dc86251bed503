export * from './SettingsScreen'
