export * from './CardScreen'
