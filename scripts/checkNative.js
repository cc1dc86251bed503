// Checks what can be checked of the native apps without Xcode or the Android SDK.
require('./checkNativeSyntax')
require('./checkNativeProjects')
