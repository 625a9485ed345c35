import fs from 'node:fs'
import http from 'node:http'
import path from 'node:path'
import { launchBrowser, openPreview } from './browser.js'

// The npm scripts that use it build it first.
const BUILD = 'dist/preview'
const TYPES = { '.html': 'text/html', '.js': 'text/javascript' }

function serveFile (request, response) {
  const { pathname } = new URL(request.url, 'http://127.0.0.1')
  const file = path.join(BUILD, pathname === '/' ? 'index.html' : pathname)
  fs.readFile(file, (error, bytes) => error
    ? response.writeHead(404).end()
    : response.writeHead(200, { 'Content-Type': TYPES[path.extname(file)] ?? 'application/octet-stream' }).end(bytes))
}

// Gives { open, stop }, where `open` is openPreview on the static preview.
export async function startStaticPreview () {
  const server = http.createServer(serveFile)
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve))
  const browser = await launchBrowser()
  return {
    open: options => openPreview(browser, { url: `http://127.0.0.1:${server.address().port}/`, ...options }),
    stop: () => browser.close().then(() => server.close())
  }
}
