// Both functions run inside the page, on the element that frames the app.

/** The browser has no system font scale, so each text is scaled up to its own allowed maximum. */
export function applyFontScale(phone, fontScale) {
  function findMaxScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]
    while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity
  }

  for (const element of phone.querySelectorAll('[style*="font-size"]')) {
    if (element.style.fontSize === element.dataset.scaledFontSize) continue
    const scale = Math.min(fontScale, findMaxScale(element))
    for (const property of ['fontSize', 'lineHeight']) {
      element.style[property] &&= `${parseFloat(element.style[property]) * scale}px`
    }
    element.dataset.scaledFontSize = element.style.fontSize
  }
}

export function listLayoutFaults(phone, language) {
  const LATIN_ON_PURPOSE =
    /^The account book did not open.*|English|Language|Say a cost, see the profit|PDF|CSV|GPS|MB|DELETE|\S+@\S+/g
  const frame = phone.getBoundingClientRect()
  const faults = []
  const listShown = (selector) =>
    [...phone.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]:has([role="heading"])'),
    )

  function listTextBoxes(node, start, end) {
    const range = document.createRange()
    range.setStart(node, start)
    range.setEnd(node, end)
    return [...range.getClientRects()]
  }

  for (const control of listShown(
    '[role=button], [role=radio], [role=checkbox], [role=tab], input, textarea',
  )) {
    const label = control.getAttribute('aria-label')
    if (!label) faults.push(`No label: ${control.textContent}`)
    if (Math.min(control.offsetWidth, control.offsetHeight) < 48) {
      faults.push(`Under 48 dp: ${label}`)
    }
    if (control.inputMode === 'decimal' && control.scrollWidth > control.clientWidth) {
      faults.push(`Number cut off: ${control.value}`)
    }
  }

  for (const element of listShown('[dir="auto"]:not(input, textarea)')) {
    const node = element.firstChild
    if (node?.nodeType !== Node.TEXT_NODE) continue
    const text = node.data
    const bounds = element.parentElement.getBoundingClientRect()
    if (language !== 'en' && /[a-z]{2}/i.test(text.replace(LATIN_ON_PURPOSE, ''))) {
      faults.push(`Untranslated: ${text}`)
    }
    for (const { 0: word, index } of text.matchAll(/[^\s–-]+/g)) {
      const boxes = listTextBoxes(node, index, index + word.length)
      const isOutside = boxes.some(
        (box) =>
          box.right > Math.min(frame.right, bounds.right) + 1 ||
          box.left < Math.max(frame.left, bounds.left) - 1,
      )
      if (isOutside) faults.push(`Overflows: ${word}`)
      if (boxes.some((box) => box.top > boxes[0].top + 12)) {
        faults.push(`Broken across lines: ${word}`)
      }
      if (word.includes('₹') && boxes[0].top + 12 > element.getBoundingClientRect().bottom) {
        faults.push(`Truncated: ${word}`)
      }
    }
  }
  return faults
}
