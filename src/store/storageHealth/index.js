import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'storageHealth',
  initialState: { setAsideKeys: [], settingsReadFailure: null },
  reducers: {
    rowSetAside (state, { payload }) { state.setAsideKeys.push(payload) },
    damageAcknowledged (state) { state.setAsideKeys = [] },
    settingsReadFailed (state, { payload }) { state.settingsReadFailure = payload }
  }
})

export const storageHealthReducer = slice.reducer
export const { rowSetAside, damageAcknowledged, settingsReadFailed } = slice.actions
export const selectStorageHealth = state => state.storageHealth
