// Imported first, since `export … from` would put all of Paper in a release.
import { useTheme } from 'react-native-paper'

export { useTheme }
export { buildTheme, MAX_CONTENT_WIDTH, TOUCH_TARGET } from './theme'
export { useStyles } from './useStyles'
