import { Children, useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

// Has a screen reader speak words as they appear. On a phone, role="alert" alone is silent.
export function useAnnouncement (content) {
  const words = Children.toArray(content).filter(part => typeof part !== 'object').join('')
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words)
  }, [words])
}
