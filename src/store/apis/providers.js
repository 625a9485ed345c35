import { callook } from './callook'
import { hamqsl } from './hamqsl'
import { hamqth } from './hamqth'
import { hearham } from './hearham/index.js'
import { pota } from './pota'
import { qrz } from './qrz'

/*
The keys that fetchLive takes. A provider has:
  source, credit   its name, and the credit line under its data
  load(query, { signal, deadline, onProgress })
                   an async function that gives the payload by any transport. It throws, a LiveFailure where it can name
                   the cause, for whatever must not replace saved data. See deadline.js for the time-out.
  cacheKey(query)  optional: the part of the query that tells one saved result from another. Never a secret.
  freshForMs       optional: how long opening a screen reuses the saved result without asking again
  ownCache         optional: { read(query), clear() }, for a provider whose load stores its own rows in place of a
                   LiveCache row. read gives { payload, fetchedAt } or null.
*/
export const PROVIDERS = {
  callook,
  qrz,
  hamqth,
  repeaters: hearham,
  solar: hamqsl,
  spots: pota
}
