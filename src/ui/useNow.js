import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

// The time, read again every `everyMs` while the screen shows, and on coming back to the screen or the app.
export function useNow (everyMs) {
  const isFocused = useIsFocused()
  const [now, setNow] = useState(Date.now)
  const [wasFocused, setWasFocused] = useState(isFocused)
  // Set during the render, so that a screen coming back is not first worked out for the time it left.
  if (isFocused !== wasFocused) {
    setWasFocused(isFocused)
    if (isFocused) setNow(Date.now())
  }

  useEffect(() => {
    if (!isFocused) return
    const tick = () => setNow(Date.now())
    const timer = setInterval(tick, everyMs)
    const subscription = AppState.addEventListener('change', tick)
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [everyMs, isFocused])
  return now
}
