import { useWindowDimensions } from 'react-native'

export const useTextScale = () => ({ fontScale: useWindowDimensions().fontScale, drawnScale: 1 })
