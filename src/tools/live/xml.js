import { XMLParser } from 'fast-xml-parser'

// Values stay text, or a session key like 1234e5 would become a number. htmlEntities also decodes &#252;.
const OPTIONS = { parseTagValue: false, ignoreAttributes: false, attributeNamePrefix: '', htmlEntities: true }

// The contents of the root element. Throws for a cut-off document, or one with another root, such as an HTML page.
export function readXml (text, rootName) {
  const root = new XMLParser(OPTIONS).parse(text.trim(), true)[rootName]
  if (!root) throw new Error(`The reply is not a ${rootName} document`)
  return root
}
