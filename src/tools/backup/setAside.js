// Far above any row that the app writes, and at three bytes each still within what Android can read back.
export const LONGEST_SET_ASIDE = 500000

// Also where the damage has cut it short.
const CREDENTIALS_REF = /"credentialsRef":?("(\\.|[^"\\])*"?)?,?/g

// Damaged rows, [{ key, text }], as a backup carries them.
export function portableRows (rows) {
  return rows.flatMap(({ key, text }) => {
    const clean = key.startsWith('records/') ? text : text.replace(CREDENTIALS_REF, '')
    return Array.from({ length: Math.ceil(clean.length / LONGEST_SET_ASIDE) }, (_, part) => ({ key, text: clean.slice(part * LONGEST_SET_ASIDE, (part + 1) * LONGEST_SET_ASIDE) }))
  })
}

export function rowsMissingFrom (here, theirs) {
  const known = new Set(portableRows(here).map(({ text }) => text))
  return portableRows(theirs).filter(({ text }) => !known.has(text) && known.add(text))
}
