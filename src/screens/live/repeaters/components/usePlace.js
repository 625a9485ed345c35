import { useDispatch } from 'react-redux'
import { repeaterSearchChanged } from '../../../../store/repeaters'
import { gridAt } from '../../../../tools/geo/grid'

// Sets where the directory searches. Null is the home grid.
export function usePlace () {
  const dispatch = useDispatch()
  const setPlace = place => dispatch(repeaterSearchChanged({ place }))
  return { setPlace, setGpsPlace: point => setPlace({ ...point, name: `you, ${gridAt(point)}` }) }
}
