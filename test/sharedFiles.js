import fs from 'node:fs'
import path from 'node:path'

const SHARED = path.resolve(process.env.HAM_DATA_DIR ?? '../shared/data', '..')
const BUILD_RECORD = 'src/data/generated/build.json'

export const sharedPath = (...parts) => path.join(SHARED, ...parts)
export const readShared = (...parts) => fs.readFileSync(sharedPath(...parts), 'utf8')

// Other people's files are not in the repository, so a bare clone skips the tests that read them.
export const describeWithShared = fs.existsSync(sharedPath('samples')) ? describe : describe.skip

export const hasOfficialData = fs.existsSync(BUILD_RECORD) && JSON.parse(fs.readFileSync(BUILD_RECORD, 'utf8')).official
export const describeWithOfficialData = hasOfficialData ? describe : describe.skip
