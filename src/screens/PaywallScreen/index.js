export * from './PaywallScreen'
