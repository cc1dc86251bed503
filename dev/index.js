import { registerRootComponent } from 'expo'

import { createPreviewController } from './preview/createPreviewController'
import { Preview } from './preview/Preview'

const controller = createPreviewController()
controller.start()

// The end-to-end tests and the screenshot script drive the preview through this object.
globalThis.previewController = controller

registerRootComponent(() => <Preview controller={controller} />)
