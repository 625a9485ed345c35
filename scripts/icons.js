// Renders the launcher icons and launch pictures from icon.svg. The results are committed.
import fs from 'node:fs'
import { launchBrowser } from '../e2e/browser.js'

const ANDROID = 'android/app/src/main/res'
const IOS = 'ios/HamRadioToolkit/Images.xcassets'
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }

const WHOLE_CANVAS = '0 0 108 108'
const VISIBLE_PART = '18 18 72 72'
const NO_GROUND = '#ground { display: none }'

const pictures = [
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => [
    { path: `${ANDROID}/mipmap-${density}/ic_launcher.png`, size: 48 * scale, viewBox: VISIBLE_PART, css: 'svg { border-radius: 50% }' },
    { path: `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, size: 108 * scale, viewBox: WHOLE_CANVAS, css: NO_GROUND }
  ]),
  ...[2, 3].map(scale => ({ path: `${IOS}/LaunchMark.imageset/mark@${scale}x.png`, size: 160 * scale, viewBox: VISIBLE_PART, css: NO_GROUND })),
  // The App Store refuses an icon with an alpha channel.
  { path: `${IOS}/AppIcon.appiconset/icon.png`, size: 1024, viewBox: VISIBLE_PART, isOpaque: true }
]

const svg = fs.readFileSync('scripts/icon.svg', 'utf8')
const browser = await launchBrowser()
const page = await browser.newPage()
for (const { path, size, viewBox, css = '', isOpaque } of pictures) {
  await page.setViewportSize({ width: size, height: size })
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg.replace(WHOLE_CANVAS, viewBox)}`)
  await page.screenshot({ path, omitBackground: !isOpaque })
}
await browser.close()
