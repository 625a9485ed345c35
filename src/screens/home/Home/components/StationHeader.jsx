import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'
import { selectSettings } from '../../../../store/settings'
import { CLASS_NAMES } from '../../../../tools/classes'
import { AppBar, IconButton, Text } from '../../../../ui'

export function StationHeader () {
  const navigation = useNavigation()
  const { callsign, licenseClass, homeGrid } = useSelector(selectSettings)
  return (
    <AppBar actions={<IconButton icon="cog-outline" label="Settings" color="onAppBar" onPress={() => navigation.navigate('Settings')} />}>
      <Text role="heading" variant="titleLarge" color="onAppBar" maxFontSizeMultiplier={1.4}>{callsign ?? 'Ham Radio Toolkit'}</Text>
      <Text variant="monoSmall" color="onAppBarMuted" maxFontSizeMultiplier={1.4}>{CLASS_NAMES[licenseClass]} · {homeGrid ?? 'No grid'}</Text>
    </AppBar>
  )
}
