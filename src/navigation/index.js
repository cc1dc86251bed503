export * from './AppContent'
