import { FlashList } from '@shopify/flash-list'
import { useEffect, useImperativeHandle, useRef } from 'react'
import { View } from 'react-native'
import { useStyles } from '../../styles'
import { AddButton, ROOM_FOR_ADD_BUTTON } from '../controls/AddButton'
import { useContentInsets } from './useContentInsets'

const idOf = item => item.id
// FlashList would otherwise hold the old first row in place, hiding one added above it.
const FOLLOW_DATA = { disabled: true }

// A FlashList with `top` fixed above it and `header` scrolling with it. `add` is { label, onPress }.
// It goes back to its start when `resetKey` changes, as a new search should.
export function ListScreen ({ top, header, empty, footer, add, resetKey, listRef, ...props }) {
  const styles = useStyles(stylesFor)
  const insets = useContentInsets()
  const list = useRef(null)
  useImperativeHandle(listRef, () => list.current)
  useEffect(() => {
    if (resetKey !== undefined) list.current.scrollToOffset({ offset: 0, animated: false })
  }, [resetKey])
  return (
    <View style={styles.screen}>
      {top && <View style={{ ...insets, paddingBottom: 0 }}>{top}</View>}
      <FlashList
        ref={list}
        tabIndex={0}
        keyExtractor={idOf}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={FOLLOW_DATA}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        contentContainerStyle={{ ...insets, paddingBottom: insets.paddingBottom + (add ? ROOM_FOR_ADD_BUTTON : 16) }}
        {...props}
      />
      {add && <AddButton {...add} />}
    </View>
  )
}

const stylesFor = ({ colors }) => ({ screen: { flex: 1, backgroundColor: colors.background } })
