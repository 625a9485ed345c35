import { Pressable } from 'react-native'
import { useTheme } from '../../styles'

// The base of every control: Android's ripple, and a dimming everywhere.
export function Touchable ({ role = 'button', disabled, style, ...props }) {
  const { dark } = useTheme()
  return (
    <Pressable
      role={role}
      disabled={disabled}
      android_ripple={{ color: dark ? '#FFFFFF22' : '#00000018', foreground: true }}
      style={({ pressed }) => [{ overflow: 'hidden' }, style, pressed && { opacity: 0.65 }]}
      {...props}
    />
  )
}
