export { clearCaches, fetchLive, readLive } from './fetchLive'
export { LiveFailure } from './LiveFailure'
export { useLive } from './useLive'
