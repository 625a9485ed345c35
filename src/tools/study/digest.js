// FNV-1a over the question and its right answer: it changes when an errata or a new edition changes either.
export function questionDigest ({ text, choices, correctIndex }) {
  const content = `${text}\n${choices[correctIndex]}`
  let hash = 0x811c9dc5
  for (let at = 0; at < content.length; at++) hash = Math.imul(hash ^ content.charCodeAt(at), 0x01000193)
  return (hash >>> 0).toString(16).padStart(8, '0')
}
