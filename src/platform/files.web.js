import { refuseIfLarger, safeFileName } from './fileRules'

export async function shareTextFile ({ name, text, mimeType }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click()
  URL.revokeObjectURL(href)
}

export async function pickTextFile ({ maxMegabytes }) {
  const file = await new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', onchange: () => resolve(input.files[0]), oncancel: () => resolve(null) })
    input.click()
  })
  if (!file) return null
  refuseIfLarger(file, maxMegabytes)
  return { name: file.name, text: await file.text() }
}
