// Stands in for react-native-config. A build has no map key until a test gives it one.
const Config = {}

export function setMapKey (key) {
  Object.assign(Config, { GOOGLE_MAPS_IOS_KEY: key, GOOGLE_MAPS_ANDROID_KEY: key })
}

export default Config
