// A browser has no keychain, so the preview holds secrets in memory until the page is reloaded.
const secrets = new Map()

export const readSecret = async name => secrets.get(name) ?? null

export async function writeSecret (name, secret) {
  secrets.set(name, secret)
}

export async function removeSecret (name) {
  secrets.delete(name)
}
