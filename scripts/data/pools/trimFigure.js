import { PNG } from 'pngjs'

const MARGIN = 16
const LIGHTEST_INK = 200

// Some figures are a small drawing on a large sheet, which would leave it tiny on a phone.
export function trimFigure (bytes) {
  const sheet = PNG.sync.read(bytes)
  let [left, top, right, bottom] = [sheet.width, sheet.height, 0, 0]
  for (let y = 0; y < sheet.height; y++) {
    for (let x = 0; x < sheet.width; x++) {
      const at = (y * sheet.width + x) * 4
      if (sheet.data[at + 1] > LIGHTEST_INK || sheet.data[at + 3] === 0) continue
      left = Math.min(left, x)
      right = Math.max(right, x)
      top = Math.min(top, y)
      bottom = y
    }
  }
  const figure = new PNG({ width: right - left + 1 + 2 * MARGIN, height: bottom - top + 1 + 2 * MARGIN })
  PNG.bitblt(sheet, figure, left, top, right - left + 1, bottom - top + 1, MARGIN, MARGIN)
  // Grayscale, with what was transparent turned white.
  return { width: figure.width, height: figure.height, bytes: PNG.sync.write(figure, { colorType: 0 }) }
}
