import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

// The time, read again every `everyMs` while the screen shows, and on coming back to the screen or the app.
export function useNow (everyMs) {
  const [now, setNow] = useState(Date.now)
  const isFocused = useIsFocused()
  useEffect(() => {
    if (!isFocused) return
    const tick = () => setNow(Date.now())
    tick()
    const timer = setInterval(tick, everyMs)
    const subscription = AppState.addEventListener('change', tick)
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [everyMs, isFocused])
  return now
}
