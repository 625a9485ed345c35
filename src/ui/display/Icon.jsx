import { memo } from 'react'
import { View } from 'react-native'
import { Icon as PaperIcon } from 'react-native-paper'
import { useTheme } from '../../styles'

// Decoration only: the control or the words beside it carry the meaning. `color` is a theme color's name or a value.
export const Icon = memo(function Icon ({ name, size = 24, color = 'onSurfaceVariant' }) {
  const { colors } = useTheme()
  return <View aria-hidden><PaperIcon source={name} size={size} color={colors[color] ?? color} /></View>
})
