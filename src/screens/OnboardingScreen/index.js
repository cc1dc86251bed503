export * from './OnboardingScreen'
