import { useEffect, useImperativeHandle, useRef, useState } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useStyles } from '../../styles'
import { useContentInsets } from './useContentInsets'

// Scrolls, keeps the focused field above the keyboard and keeps taps. `footer` holds the main action.
// `flush` drops the padding, for <Row>s that run from edge to edge. It goes back to the top when `resetKey` changes.
export function Screen ({ children, footer, flush, resetKey, scrollRef, ...props }) {
  const styles = useStyles(stylesFor)
  const insets = useContentInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const scroller = useRef(null)
  useImperativeHandle(scrollRef, () => scroller.current)
  useEffect(() => {
    if (resetKey !== undefined) scroller.current.scrollTo({ y: 0, animated: false })
  }, [resetKey])
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        ref={scroller}
        style={styles.screen}
        tabIndex={0}
        bottomOffset={footerHeight + 32}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[insets, footer && styles.aboveFooter]}
        {...props}
      >
        <View style={flush ? styles.flush : styles.padded}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.paddingBottom }}>
          <View style={[styles.footer, insets]} onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  )
}

const stylesFor = ({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  padded: { padding: space(2), gap: space(2) },
  flush: { paddingBottom: space(2) },
  aboveFooter: { paddingBottom: 0 },
  footer: { backgroundColor: colors.elevation.level1, borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  footerContent: { paddingHorizontal: space(2), paddingVertical: space(1.25), gap: space(1) }
})
