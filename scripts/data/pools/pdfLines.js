import { getDocumentProxy } from 'unpdf'

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹'

// A PDF has no superscripts, only smaller digits set higher than their neighbor.
const isRaised = (item, previous) => previous && !previous.hasEOL && /^\d+ ?$/.test(item.str) &&
  item.height < previous.height * 0.8 && item.transform[5] > previous.transform[5]

export async function pdfLines (bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 })
  let text = ''
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent()
    items.forEach((item, index) => {
      text += isRaised(item, items[index - 1]) ? item.str.replace(/\d/g, digit => SUPERSCRIPTS[digit]) : item.str
      if (item.hasEOL) text += '\n'
    })
    text += '\n'
  }
  return text.split('\n').map(line => line.replace(/\s+/g, ' ').trim()).filter(Boolean)
}
