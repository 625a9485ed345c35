import { useDispatch, useSelector } from 'react-redux'
import { damageAcknowledged, selectStorageHealth } from '../../../../store/storageHealth'
import { Notice } from '../../../../ui'

// Keys look like records/qsos/3 or persist:settings.
const subjectOf = key => key.split(/[/:]/)[1].split('-')[0]

export function DamageNotice () {
  const dispatch = useDispatch()
  const { setAsideKeys } = useSelector(selectStorageHealth)
  if (setAsideKeys.length === 0) return null
  return (
    <Notice tone="bad" action={{ label: 'OK', onPress: () => dispatch(damageAcknowledged()) }}>
      Part of your saved data ({[...new Set(setAsideKeys.map(subjectOf))].join(', ')}) could not be read. It was set aside, not erased; the rest is as you left it.
    </Notice>
  )
}
