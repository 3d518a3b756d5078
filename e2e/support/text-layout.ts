import type { Page } from "@playwright/test"

/**
 * Returns the words and numbers that are split across two lines or run past the window's edge,
 * also below the fold. Links and mail addresses may break anywhere.
 */
export function listBrokenWords(page: Page) {
  return page.evaluate(() => {
    function isClippedByDesign(element: Element | null) {
      if (!element) return false
      const { overflowX, textOverflow } = getComputedStyle(element)
      if (overflowX === "auto" || textOverflow === "ellipsis") return true
      return isClippedByDesign(element.parentElement)
    }

    const brokenWords = new Set<string>()
    const range = document.createRange()
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
    while (walker.nextNode()) {
      const node = walker.currentNode as Text
      const element = node.parentElement!
      if (/@|:\/\//.test(node.data) || element.closest("[aria-hidden=true], [data-map-loading]"))
        continue
      for (const { 0: word, index } of node.data.matchAll(/\d[\d.,]*|\p{L}+/gu)) {
        range.setStart(node, index)
        range.setEnd(node, index + word.length)
        const boxes = [...range.getClientRects()]
        const isSplit = new Set(boxes.map(({ top }) => Math.round(top))).size > 1
        const isPastEdge = boxes.some(({ right }) => right > innerWidth + 1)
        if (isSplit || (isPastEdge && !isClippedByDesign(element))) brokenWords.add(word)
      }
    }
    return [...brokenWords]
  })
}
