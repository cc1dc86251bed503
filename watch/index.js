import { registerRootComponent } from 'expo'
import * as SplashScreen from 'expo-splash-screen'

import App from './App'
import { createServices } from './src/services'

const services = createServices()

function Root() {
  return <App services={services} />
}

// App hides it when the fonts and the stored data have loaded.
SplashScreen.preventAutoHideAsync()
registerRootComponent(Root)
