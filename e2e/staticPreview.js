import fs from 'node:fs'
import http from 'node:http'
import path from 'node:path'
import { after, before } from 'node:test'
import { launchBrowser, openPreview } from './browser.js'

// `npm run e2e` builds it first.
const BUILD = 'dist/preview'
const TYPES = { '.html': 'text/html', '.js': 'text/javascript' }

function serveFile (request, response) {
  const { pathname } = new URL(request.url, 'http://127.0.0.1')
  const file = path.join(BUILD, pathname === '/' ? 'index.html' : pathname)
  fs.readFile(file, (error, bytes) => error
    ? response.writeHead(404).end()
    : response.writeHead(200, { 'Content-Type': TYPES[path.extname(file)] ?? 'application/octet-stream' }).end(bytes))
}

// Serves the static preview to one browser for the calling test file. Gives openPreview, bound to both.
export function serveStaticPreview () {
  const server = http.createServer(serveFile)
  let browser
  before(async () => {
    await new Promise(resolve => server.listen(0, '127.0.0.1', resolve))
    browser = await launchBrowser()
  })
  after(async () => {
    await browser?.close()
    server.close()
  })
  return options => openPreview(browser, { url: `http://127.0.0.1:${server.address().port}/`, ...options })
}
