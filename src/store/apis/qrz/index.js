import { readQrz } from '../../../tools/live/callbooks'
import { createCallbook } from '../callbook'
import { requestText, USER_AGENT } from '../request'

const ask = async (form, signal) => readQrz(await requestText('https://xmldata.qrz.com/xml/current/', { form, signal }))

export const qrz = createCallbook({
  service: 'qrz',
  signIn: ({ username, password }, signal) => ask({ username, password, agent: USER_AGENT }, signal),
  search: (session, call, signal) => ask({ s: session, callsign: call }, signal)
})
