/**
 * Runs in the page, so it can use nothing outside its own body. Returns `"text" fault` for each
 * fault of the text in `screenElement`, a round screen. A text that contains one of `userNames` may
 * be truncated and broken.
 */
export function findTextFaults(screenElement, userNames = []) {
  const TOLERANCE_PX = 1
  const RING_INSET_PX = 7
  const LIST_SELECTOR = '[data-testid="watch-scroll-view"]'
  const TEAM_PANE_SELECTOR = '[data-testid="watch-running-screen"] [data-testid^="watch-team-"]'
  // Any other character stands alone: Chinese, Japanese and Korean break between any two.
  const WORD_PATTERN = /[\p{sc=Latin}\p{sc=Arabic}\p{M}\d]+|[^\s\p{Cf}]/gu
  const screenBox = screenElement.getBoundingClientRect()
  const canvas = new OffscreenCanvas(1, 1).getContext('2d')

  /** Returns the box of each word's glyphs, which is lower than the box of its line. */
  function measureWords(node) {
    const element = node.parentElement
    const { fontWeight, fontSize, fontFamily } = getComputedStyle(element)
    canvas.font = `${fontWeight} ${fontSize} ${fontFamily}`
    return [...node.data.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => {
      const range = new Range()
      range.setStart(node, index)
      range.setEnd(node, index + word.length)
      const rects = [...range.getClientRects()].filter(({ width }) => width > 0)
      const { left, right, top, height } = rects[0] ?? range.getBoundingClientRect()
      const metrics = canvas.measureText(word)
      const scale = height / (metrics.fontBoundingBoxAscent + metrics.fontBoundingBoxDescent)
      const baseline = top + metrics.fontBoundingBoxAscent * scale
      return {
        left,
        right,
        top: baseline - metrics.actualBoundingBoxAscent * scale,
        bottom: baseline + metrics.actualBoundingBoxDescent * scale,
        isBroken: rects.some((rect) => rect.top > top + height / 2),
      }
    })
  }

  /** Returns the nearest ancestor with a background or a border: the box that a user sees. */
  function findSurface({ parentElement }) {
    const { backgroundColor, borderTopWidth } = getComputedStyle(parentElement)
    const isVisible = backgroundColor !== 'rgba(0, 0, 0, 0)' || borderTopWidth !== '0px'
    return isVisible || parentElement === screenElement ? parentElement : findSurface(parentElement)
  }

  function isInsideBox(word, box, tolerancePx = TOLERANCE_PX) {
    const overflowX = Math.max(box.left - word.left, word.right - box.right)
    const overflowY = Math.max(box.top - word.top, word.bottom - box.bottom)
    return overflowX <= tolerancePx && overflowY <= TOLERANCE_PX
  }

  /** Text beside the edge ring, and in the team panes within it, must stay inside the ring. */
  function getUsableRadius(element, surface) {
    const ring = screenElement.querySelector('[role="progressbar"]')
    const isInsideRing = (ring && surface.contains(ring)) || element.closest(TEAM_PANE_SELECTOR)
    return screenBox.width / 2 - (isInsideRing ? RING_INSET_PX : 0)
  }

  function isInsideCircle({ left, right, top, bottom }, radius) {
    const centerX = screenBox.left + screenBox.width / 2
    const centerY = screenBox.top + screenBox.height / 2
    const distanceX = Math.max(centerX - left, right - centerX)
    const distanceY = Math.max(centerY - top, bottom - centerY)
    return Math.hypot(distanceX, distanceY) <= radius
  }

  function areOverlapping(first, second) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left)
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top)
    return Math.min(width, height) > TOLERANCE_PX
  }

  /** The top of a list that has not been scrolled cannot move any further into the circle. */
  function canScrollIntoCircle(element, word) {
    const list = element.closest(LIST_SELECTOR)
    return list !== null && (list.scrollTop > 0 || word.top > screenBox.top + screenBox.height / 2)
  }

  function listTexts() {
    const walker = document.createTreeWalker(screenElement, NodeFilter.SHOW_TEXT)
    const texts = []
    while (walker.nextNode()) {
      const node = walker.currentNode
      const element = node.parentElement
      const isIcon = /\p{Private_Use}/u.test(node.data)
      if (!isIcon && element.closest('[aria-hidden="true"]')) continue
      const box = element.getBoundingClientRect()
      const isUserName = userNames.some((name) => node.data.includes(name))
      const words = measureWords(node).filter((word) => !isUserName || isInsideBox(word, box))
      texts.push({ element, box, words, isIcon, isUserName, surface: findSurface(element) })
    }
    return texts
  }

  const texts = listTexts()

  function listFaults({ element, box, words, isUserName, surface }) {
    const surfaceBox = surface.getBoundingClientRect()
    const isInList = element.closest(LIST_SELECTOR)?.contains(surface)
    const neighborWords = texts
      .filter((other) => other.surface === surface && other.element !== element)
      .flatMap((other) => other.words)
    const faultTests = {
      // A browser draws an ellipsis for the smallest horizontal overflow.
      'is truncated': (word) => !isInsideBox(word, box, 0.05),
      'overflows its box': (word) =>
        !isInsideBox(word, surfaceBox) && (isInList || !canScrollIntoCircle(element, word)),
      'breaks inside a word': (word) => word.isBroken && !isUserName,
      'leaves the screen': (word) =>
        !isInsideCircle(word, getUsableRadius(element, surface)) &&
        !canScrollIntoCircle(element, word),
      'overlaps another text or an icon': (word) =>
        neighborWords.some((neighborWord) => areOverlapping(word, neighborWord)),
    }
    return Object.entries(faultTests)
      .filter(([, hasFault]) => words.some(hasFault))
      .map(([fault]) => `"${element.textContent}" ${fault}`)
  }

  return texts.filter(({ isIcon }) => !isIcon).flatMap(listFaults)
}
