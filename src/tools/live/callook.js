import { dayOf, gridOf, textOf } from './values.js'

const titleCase = text => text && text.toLowerCase().replace(/\b[a-z]/g, letter => letter.toUpperCase())

// Gives { station }, where a null station means no record, or { updating: true } during the daily reload.
export function readCallook (text) {
  const reply = JSON.parse(text)
  if (reply.status === 'UPDATING') return { updating: true }
  if (reply.status === 'INVALID') return { station: null }
  const call = textOf(reply.current?.callsign)
  if (reply.status !== 'VALID' || !call) throw new Error('The reply is not a license record')

  const name = textOf(reply.name)
  const isPerson = reply.type === 'PERSON'
  return {
    station: {
      call: call.toUpperCase(),
      name: isPerson && name ? name.replace(/^([^,]+), (?!(?:JR|SR|I+|IV)\.?$)([^,]+)$/, '$2 $1') : name,
      className: titleCase(textOf(reply.current.operClass) ?? (isPerson ? null : textOf(reply.type))),
      grid: gridOf(reply.location?.gridsquare),
      expiresOn: dayOf(textOf(reply.otherInfo?.expiryDate)?.replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$1-$2')),
      place: textOf(reply.address?.line2)
    }
  }
}
