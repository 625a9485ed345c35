import debounce from 'debounce'
import { useEffect, useMemo, useState } from 'react'
import { View } from 'react-native'
import { IconButton } from '../controls/IconButton'
import { Icon } from '../display/Icon'
import { TextField } from './TextField'

const PAUSE_MS = 80
const LONGEST_QUERY = 200

// Holds its own text, so typing never waits for the list. `onSearch` must be stable, like a state setter.
export function SearchField ({ label, onSearch, initial = '', ...props }) {
  const [text, setText] = useState(initial)
  const search = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch])
  useEffect(() => search.clear, [search])

  function change (next) {
    setText(next)
    search(next)
  }

  return (
    <TextField
      hideLabel
      label={label}
      placeholder={label}
      value={text}
      onChange={change}
      maxLength={LONGEST_QUERY}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      left={<View style={{ paddingLeft: 12 }}><Icon name="magnify" size={22} /></View>}
      right={text !== '' && <IconButton icon="close" label="Clear search" onPress={() => change('')} />}
      {...props}
    />
  )
}
