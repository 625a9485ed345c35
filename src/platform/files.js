import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker'
import BlobUtil from 'react-native-blob-util'
import Share from 'react-native-share'
import { refuseIfLarger, safeFileName } from './fileRules'

// Cancelling the share sheet is not an error.
export async function shareTextFile ({ name, text, mimeType }) {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${safeFileName(name)}`
  await BlobUtil.fs.writeFile(path, text, 'utf8')
  await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false })
}

// Gives { name, text }, or null when the user cancels.
export async function pickTextFile ({ maxMegabytes }) {
  const [file] = await pick().catch(error => {
    if (error.code === errorCodes.OPERATION_CANCELED) return []
    throw error
  })
  if (!file) return null
  const name = file.name ?? 'The file'
  refuseIfLarger({ name, size: file.size }, maxMegabytes)

  const [copy] = await keepLocalCopy({ files: [{ uri: file.uri, fileName: 'picked' }], destination: 'cachesDirectory' })
  if (copy.status !== 'success') throw new Error(`${name} could not be opened: ${copy.copyError}`)
  const path = decodeURI(copy.localUri).replace('file://', '')
  try {
    // Some providers give no size until the file is copied.
    refuseIfLarger({ name, size: (await BlobUtil.fs.stat(path)).size }, maxMegabytes)
    const text = await BlobUtil.fs.readFile(path, 'utf8')
    // An iPhone gives nothing at all for a file with one byte that is not UTF-8.
    if (text == null) throw new Error(`${name} is not UTF-8 text. From a spreadsheet, save it as "CSV UTF-8".`)
    return { name, text }
  } finally {
    await BlobUtil.fs.unlink(path)
  }
}
