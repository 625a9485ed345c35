import { useState, useSyncExternalStore } from 'react'
import { makeMutable } from 'react-native-reanimated'

function createTuner (initial) {
  const listeners = new Set()
  const cursorMHz = makeMutable(initial.mhz)
  let tuning = initial

  function follow (mhz, mode) {
    tuning = { mhz, mode }
    listeners.forEach(listener => listener())
  }

  return {
    // Moves the cursor on the UI thread, which a drag writes to directly and then reports through `follow`.
    cursorMHz,
    follow,
    tuneTo (mhz, mode) {
      cursorMHz.value = mhz
      follow(mhz, mode)
    },
    current: () => tuning,
    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}

// The dial is kept outside the screen's state, so that a drag renders only what calls useTuning.
export const useTuner = initialTuning => useState(() => createTuner(initialTuning()))[0]

// { mhz, mode }. The mode is set only where the user came asking about one.
export const useTuning = tuner => useSyncExternalStore(tuner.subscribe, tuner.current)
