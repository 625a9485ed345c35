// npm leaves package-lock.json out of a tarball, but keeps the same text under this name, and `npm ci` reads it.
import fs from 'node:fs'

const PACKED_NAME = 'npm-shrinkwrap.json'

// An unpacked tarball has only the packed name, and must keep it.
if (fs.existsSync('package-lock.json')) {
  if (process.env.npm_lifecycle_event === 'prepack') fs.copyFileSync('package-lock.json', PACKED_NAME)
  else fs.rmSync(PACKED_NAME, { force: true })
}
