import NetInfo from '@react-native-community/netinfo'

// By default NetInfo tests the connection by calling a Google address, which the user never asked for.
NetInfo.configure({ reachabilityShouldRun: () => false })

const readOnline = ({ isConnected }) => isConnected !== false

export const isOnline = async () => readOnline(await NetInfo.fetch())

export const watchOnline = listener => NetInfo.addEventListener(state => listener(readOnline(state)))
