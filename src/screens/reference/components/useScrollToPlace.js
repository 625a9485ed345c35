import { useRef } from 'react'
import { useTheme } from '../../../styles'

// Opens a page at one of its views. Give `scrollRef` to the Screen, `contentProps` to a view around all its content,
// and `targetRef` to the view to show; with no such view the page stays at the top.
export function useScrollToPlace () {
  const { space } = useTheme()
  const scrollRef = useRef(null)
  const contentRef = useRef(null)
  const targetRef = useRef(null)
  const hasScrolled = useRef(false)

  function onLayout () {
    if (hasScrolled.current) return
    targetRef.current?.measureLayout(contentRef.current, (x, y) => {
      hasScrolled.current = true
      scrollRef.current?.scrollTo({ y: Math.max(0, y - space(2)), animated: false })
    })
  }

  return { scrollRef, targetRef, contentProps: { ref: contentRef, onLayout, testID: 'page-content' } }
}
