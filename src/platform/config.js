import { Platform } from 'react-native'
import Config from 'react-native-config'

// From the git-ignored .env, which the native builds read too. Google restricts a key to one platform.
export const mapKey = () => Platform.OS === 'ios' ? Config.GOOGLE_MAPS_IOS_KEY : Config.GOOGLE_MAPS_ANDROID_KEY
