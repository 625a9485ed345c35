import { Linking } from 'react-native'
import { useFeedback } from '../feedback/Feedback'
import { Button } from './Button'

// Opens one of our own fixed addresses in the phone's browser.
export function LinkButton ({ label, url }) {
  const { tryTo } = useFeedback()
  return <Button role="link" kind="text" icon="open-in-new" label={label} style={{ alignSelf: 'flex-start' }} onPress={() => tryTo(() => Linking.openURL(url))} />
}
