import fs from 'node:fs'

const IMAGES_PER_SHEET = { phone: 10, watch: 28 }
const IMAGE_WIDTHS = { phone: 320, watch: 227 }
const SHEET_WIDTH = 1720

function renderFigure({ filePath, label }, width) {
  const source = `data:image/png;base64,${fs.readFileSync(filePath, 'base64')}`
  return `<figure style="margin:0;width:${width}px"><figcaption>${label}</figcaption><img src="${source}" width="${width}"></figure>`
}

/** Lays `images` ([{ filePath, label }]) out on numbered sheets and returns their paths. */
export async function writeContactSheets(browser, device, images, pathPrefix) {
  const page = await browser.newPage({
    viewport: { width: SHEET_WIDTH, height: 100 },
    deviceScaleFactor: 1,
  })
  const sheetPaths = []
  for (let start = 0; start < images.length; start += IMAGES_PER_SHEET[device]) {
    const figures = images
      .slice(start, start + IMAGES_PER_SHEET[device])
      .map((image) => renderFigure(image, IMAGE_WIDTHS[device]))
    await page.setContent(
      `<body style="display:flex;flex-wrap:wrap;gap:14px;background:#c9d1c9;font:12px sans-serif">${figures.join('')}`,
    )
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`
    await page.screenshot({ path: sheetPath, fullPage: true })
    sheetPaths.push(sheetPath)
  }
  await page.close()
  return sheetPaths
}
