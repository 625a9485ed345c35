import { useCallback, useRef } from 'react'
import { useFeedback } from '../../../ui'

// Runs a save, shows its failure, and ignores a second tap while the first is being written.
export function useOneAtATime () {
  const { tryTo } = useFeedback()
  const isBusy = useRef(false)
  return useCallback(async action => {
    if (isBusy.current) return
    isBusy.current = true
    await tryTo(action)
    isBusy.current = false
  }, [tryTo])
}
