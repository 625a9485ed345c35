import { chunked } from '../../tools/collections'

// A batch is one SQL query with a parameter per key.
const KEYS_PER_READ = 50
export const DAMAGED_PREFIX = 'damaged/'

export async function readRows (storage, keys) {
  const rows = {}
  for (const batch of chunked(keys, KEYS_PER_READ)) Object.assign(rows, await storage.getMany(batch))
  return rows
}

export const keysUnder = async (storage, prefix) => (await storage.getAllKeys()).filter(key => key.startsWith(prefix))

// The copy is written before the row is removed, so a cut in between loses nothing.
export async function setAside (storage, key, text) {
  await storage.setItem(`${DAMAGED_PREFIX}${Date.now()}/${key}`, text)
  await storage.removeItem(key)
}

export function parseOrNull (text) {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

export const saveFailure = cause => new Error('Not saved: the phone’s storage refused the write. Free some space and try again.', { cause })
