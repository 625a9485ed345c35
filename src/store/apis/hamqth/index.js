import { readHamqth } from '../../../tools/live/callbooks'
import { createCallbook } from '../callbook'
import { encodeForm, requestText, USER_AGENT } from '../request'

// HamQTH documents only GET, so these URLs hold secrets.
const ask = async (values, signal) => readHamqth(await requestText(`https://www.hamqth.com/xml.php?${encodeForm(values)}`, { signal }))

export const hamqth = createCallbook({
  service: 'hamqth',
  signIn: ({ username, password }, signal) => ask({ u: username, p: password }, signal),
  search: (session, call, signal) => ask({ id: session, callsign: call, prg: USER_AGENT }, signal)
})
