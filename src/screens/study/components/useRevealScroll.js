import { useRef } from 'react'

const MARGIN = 12

// Brings an explanation into view as it appears, as far as that keeps the choices on screen.
export function useRevealScroll () {
  const scrollRef = useRef(null)
  const layout = useRef({ height: 0, choicesTop: 0 })
  return {
    screenProps: { scrollRef, onLayout: ({ nativeEvent }) => { layout.current.height = nativeEvent.layout.height } },
    onChoicesLayout: ({ nativeEvent }) => { layout.current.choicesTop = nativeEvent.layout.y },
    reveal ({ nativeEvent: { layout: { y, height } } }) {
      const hidden = y + height + MARGIN - layout.current.height
      if (hidden > 0) scrollRef.current?.scrollTo({ y: Math.min(hidden, layout.current.choicesTop - MARGIN) })
    }
  }
}
