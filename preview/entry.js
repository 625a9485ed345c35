import { createNavigationContainerRef } from '@react-navigation/native'
import { AppRegistry } from 'react-native'
import App from '../src/App'
import { createAppStore } from '../src/store'

// Browser tests reach the app through this.
window.preview = { store: createAppStore(), navigationRef: createNavigationContainerRef() }

AppRegistry.registerComponent('App', () => App)
AppRegistry.runApplication('App', { rootTag: document.getElementById('root'), initialProps: window.preview })
