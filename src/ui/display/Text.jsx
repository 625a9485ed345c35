import { Text as PaperText } from 'react-native-paper'
import { useTheme } from '../../styles'

// `variant` names a font of the theme and `color` one of its colors.
export function Text ({ variant = 'bodyLarge', muted, color, style, ...props }) {
  const { colors, fontUpTo } = useTheme()
  const ink = { color: colors[color ?? (muted ? 'onSurfaceVariant' : 'onSurface')] }
  const limit = props.maxFontSizeMultiplier
  // React Native reads aria-live on a View, but not on a Text.
  return <PaperText variant={variant} accessibilityLiveRegion={props['aria-live']} style={[ink, limit && fontUpTo(variant, limit), style]} {...props} />
}
