export * from './useCrownGestures'
