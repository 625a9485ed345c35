import { useTheme } from 'react-native-paper'

const sheetsByTheme = new WeakMap()

// Runs a component's styles function once per theme, however many rows use it.
export function useStyles (stylesFor) {
  const theme = useTheme()
  if (!sheetsByTheme.has(theme)) sheetsByTheme.set(theme, new WeakMap())
  const sheets = sheetsByTheme.get(theme)
  if (!sheets.has(stylesFor)) sheets.set(stylesFor, stylesFor(theme))
  return sheets.get(stylesFor)
}
