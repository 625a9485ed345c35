import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_CONTENT_WIDTH } from '../../styles'

// Keeps content clear of the phone's edges, and in a readable column on a tablet.
export function useContentInsets () {
  const { left, right, bottom } = useSafeAreaInsets()
  const margin = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2)
  return { paddingLeft: Math.max(left, margin), paddingRight: Math.max(right, margin), paddingBottom: bottom }
}
