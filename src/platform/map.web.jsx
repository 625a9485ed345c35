// react-native-maps has no browser build, so the preview behaves like a build without a key.
export const hasMapKey = () => false

export const GoogleMap = () => null
