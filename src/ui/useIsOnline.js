import { useEffect, useState } from 'react'
import { watchOnline } from '../platform/network'

export function useIsOnline () {
  const [isOnline, setIsOnline] = useState(true)
  useEffect(() => watchOnline(setIsOnline), [])
  return isOnline
}
