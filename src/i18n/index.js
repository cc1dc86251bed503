// The translations are imported by path, so that each app bundles only its own.
export * from './createLocalization'
export * from './I18nProvider'
export * from './languages'
