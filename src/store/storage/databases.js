import { createAsyncStorage } from '@react-native-async-storage/async-storage'

// Two databases, so that clearing caches cannot touch what the user made.
export const userStorage = createAsyncStorage('user-data')
export const cacheStorage = createAsyncStorage('cache')
