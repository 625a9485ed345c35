// The part of XMLHttpRequest that src/platform/download.js uses, over fetch, so that msw answers it.
class FakeXmlHttpRequest {
  controller = new AbortController()
  headers = {}

  open (method, url) { this.url = url }
  setRequestHeader (name, value) { this.headers[name] = value }

  abort () {
    this.controller.abort()
    this.onabort()
  }

  async send () {
    const { signal } = this.controller
    try {
      const response = await fetch(this.url, { headers: this.headers, signal })
      const total = Number(response.headers.get('Content-Length'))
      const chunks = []
      let loaded = 0
      const reader = response.body?.getReader()
      for (let part = await reader?.read(); part?.value && !signal.aborted; part = await reader.read()) {
        chunks.push(part.value)
        loaded += part.value.length
        this.onprogress({ loaded, total })
      }
      Object.assign(this, { status: response.status, responseText: Buffer.concat(chunks).toString() })
      if (!signal.aborted) this.onload()
    } catch {
      if (!signal.aborted) this.onerror()
    }
  }
}

// After msw has started, or it would wrap this class as if it were a browser's.
beforeEach(() => { globalThis.XMLHttpRequest = FakeXmlHttpRequest })
