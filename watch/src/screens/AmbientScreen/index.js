export * from './AmbientScreen'
export * from './useIsAmbient'
