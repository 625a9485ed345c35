// Why a request gave no data. The kind is 'offline', 'timeout', 'canceled', 'refused' (a sign-in) or 'unavailable'.
// The detail is shown to the user, so it never holds a URL or a secret.
export class LiveFailure extends Error {
  constructor (kind, detail = null, status = null) {
    super(detail ?? kind)
    Object.assign(this, { kind, detail, status })
  }
}
