const NUMERAL = /^(?=.)x{0,3}(ix|iv|v?i{0,3})$/
const [LETTER, NUMBER, ROMAN, CAPITAL, ITALIC_NUMBER, ITALIC_ROMAN] = [0, 1, 2, 3, 4, 5]
const NUMERAL_BEFORE = { v: 'iv', x: 'ix' }

export const labelIn = text => text.match(/^\((\w{1,5})\)/)?.[1]

// (i), (v) and (x) can each be a letter. A list of numerals has at least two, so (i) opens one only if it goes on.
function isNumeral (label, open, next) {
  if (open.length <= NUMBER || !NUMERAL.test(label)) return false
  if (label === 'i') return open[LETTER] !== 'h' || next === 'ii' || next === 'A'
  return label.length > 1 || open[ROMAN] === NUMERAL_BEFORE[label]
}

function levelOf ({ label, isItalic }, open, next) {
  if (/^\d+$/.test(label)) return isItalic ? ITALIC_NUMBER : NUMBER
  if (isItalic) return ITALIC_ROMAN
  if (/^[A-Z]+$/.test(label)) return CAPITAL
  return isNumeral(label, open, next) ? ROMAN : LETTER
}

// The eCFR keeps paragraphs flat. From their [{ label, isItalic }], this gives each one's labels from the top down.
// A paragraph with no label stays under the one before it.
export function outline (paragraphs, above = []) {
  let open = above
  return paragraphs.map((paragraph, index) => {
    if (!paragraph.label) return open
    const level = levelOf(paragraph, open, paragraphs.slice(index + 1).find(({ label }) => label)?.label)
    if (level > open.length) throw new Error(`Paragraph (${paragraph.label}) skips a level`)
    open = [...open.slice(0, level), paragraph.label]
    return open
  })
}
