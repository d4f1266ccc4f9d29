// These functions run in the page.

/** Doubles all text, as a phone's largest text setting does. Icons and tab labels stay, as there. */
export function doubleText() {
  const enlarge = () => {
    for (const element of document.querySelectorAll('div[dir], h1, h2, input, textarea')) {
      if (element.dataset.isEnlarged || element.closest('[role=tab], [aria-hidden=true][dir]'))
        continue;
      const size = parseFloat(getComputedStyle(element).fontSize);
      const isPageTitle = element.tagName === 'H1' && size > 30;
      element.style.fontSize = `${size * (isPageTitle ? 1.3 : 2)}px`;
      element.dataset.isEnlarged = 'true';
    }
  };
  new MutationObserver(enlarge).observe(document, { childList: true, subtree: true });
}

/** Text that overlaps other text or leaves the window, and controls that are small or out of reach. */
export function findLayoutFaults() {
  const top = document.querySelector('[role=dialog]') ?? document.querySelector('[role=main]');
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true], [data-testid=result-count]');
  const floating = '[data-testid=snackbar], [aria-label="New project"]';
  const scrollerOf = (element) => {
    for (let node = element.parentElement; node; node = node.parentElement) {
      if (/auto|scroll/.test(getComputedStyle(node).overflow)) return node;
    }
    return null;
  };
  const faults = [];

  const texts = [...top.querySelectorAll('div[dir], h1, h2')].filter(
    (element) => isShown(element) && !element.closest(floating),
  );
  for (const [index, text] of texts.entries()) {
    const box = text.getBoundingClientRect();
    const isCut = getComputedStyle(text).overflowX !== 'visible';
    const overflows =
      box.left < 0 ||
      box.right > innerWidth + 1 ||
      (!isCut && text.scrollWidth > text.clientWidth + 1);
    if (overflows) faults.push(`Overflows: ${text.textContent}`);
    for (const other of texts.slice(index + 1)) {
      if (scrollerOf(text) !== scrollerOf(other)) continue;
      const { left, right, top: upper, bottom } = other.getBoundingClientRect();
      const overlaps =
        Math.min(right, box.right) - Math.max(left, box.left) > 1 &&
        Math.min(bottom, box.bottom) - Math.max(upper, box.top) > 1;
      if (overlaps) faults.push(`Overlap: ${text.textContent} / ${other.textContent}`);
    }
  }

  for (const control of top.querySelectorAll(
    'button, input:not([role=switch]), textarea, [role=radio], [role=checkbox], [role=tab]',
  )) {
    if (!isShown(control)) continue;
    const { width, height, left, right, bottom } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (width < 43.5 || height < 43.5) faults.push(`Too small: ${name}`);
    const isOutside =
      left < 0 || right > innerWidth + 1 || (bottom > innerHeight + 1 && !scrollerOf(control));
    if (isOutside) faults.push(`Out of reach: ${name}`);
  }
  return faults;
}

/** Text and controls beneath the notch or the home bar, leaving out what a scroller clips. */
export function findUnsafeContent(insets) {
  const top = document.querySelector('[role=dialog]') ?? document.querySelector('[role=main]');

  function isUnsafe(element) {
    let { top: upper, bottom } = element.getBoundingClientRect();
    for (let node = element.parentElement; node !== top; node = node.parentElement) {
      if (getComputedStyle(node).overflowY === 'visible') continue;
      const clip = node.getBoundingClientRect();
      [upper, bottom] = [Math.max(upper, clip.top), Math.min(bottom, clip.bottom)];
    }
    return upper < bottom && (upper < insets.top || bottom > innerHeight - insets.bottom);
  }

  return [...top.querySelectorAll('div[dir], h1, h2, button, input, textarea, [role=tab]')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => element.dataset.testid !== 'result-count' && isUnsafe(element))
    .map((element) => element.ariaLabel ?? element.textContent);
}
