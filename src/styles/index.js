export { useTheme } from 'react-native-paper'
export { buildTheme, MAX_CONTENT_WIDTH, TOUCH_TARGET } from './theme'
export { useStyles } from './useStyles'
