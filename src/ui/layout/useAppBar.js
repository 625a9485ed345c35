import { useNavigation } from '@react-navigation/native'
import { useLayoutEffect } from 'react'

// Sets a pushed screen's title and its app bar buttons. Memoize `actions`, or it is set again on every render.
export function useAppBar ({ title, actions }) {
  const navigation = useNavigation()
  useLayoutEffect(() => {
    navigation.setOptions({ ...(title && { title }), actions })
  }, [navigation, title, actions])
}
