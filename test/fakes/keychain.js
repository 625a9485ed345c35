// Stands in for react-native-keychain. Tests set `failure` to an error, as a locked keychain would throw.
export const keychain = {
  entries: new Map(),
  failure: null,
  reset () {
    keychain.entries.clear()
    keychain.failure = null
  }
}

export const ACCESSIBLE = { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' }
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' }

function unlockedEntries () {
  if (keychain.failure) throw keychain.failure
  return keychain.entries
}

export async function setGenericPassword (username, password, { service, storage }) {
  unlockedEntries().set(service, { username, password })
  return { service, storage }
}

export const getGenericPassword = async ({ service }) => unlockedEntries().get(service) ?? false

export const resetGenericPassword = async ({ service }) => unlockedEntries().delete(service)
