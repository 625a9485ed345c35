export * from './actions'
export * from './recordsSlice'
export * from './useRecords'
