const listeners = new Set()
let state = { isConnected: true }

export function setOnline (isConnected) {
  state = { isConnected }
  listeners.forEach(listener => listener(state))
}

export default {
  configure () {},
  fetch: async () => state,
  addEventListener (listener) {
    listeners.add(listener)
    listener(state)
    return () => listeners.delete(listener)
  }
}
