export * from './actions'
export { removeDownload } from './downloadedList'
export * from './repeatersSlice'
export { STARTER } from './starterList'
