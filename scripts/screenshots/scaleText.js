/**
 * Runs in the page. Imitates the phone's font scale, which react-native-web ignores, with the limits
 * that `allowFontScaling` and `maxFontSizeMultiplier` set on a device.
 */
export function scaleText(rootElement, fontScale) {
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'))
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
      if (allowFontScaling === false) return 1
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier)
    }
    return fontScale
  }

  const elements = [...rootElement.querySelectorAll('[class*="css-text"]')].filter(
    (element) => !element.dataset.isScaled,
  )
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element)
    return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) }
  })
  elements.forEach((element, index) => {
    const scale = getScale(element)
    element.dataset.isScaled = 'true'
    element.style.fontSize = `${sizes[index].fontSize * scale}px`
    if (sizes[index].lineHeight) element.style.lineHeight = `${sizes[index].lineHeight * scale}px`
  })
}
