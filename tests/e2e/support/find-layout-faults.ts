/** Runs in the page, so it must not refer to anything outside itself. */
export function findLayoutFaults() {
  const TOLERANCE = 1.5;
  const MIN_TOUCH_SIZE = 48;
  const CONTROLS =
    '[role=button], [role=tab], [role=radio], [role=switch], [role=link]';
  const faults = [];

  const findShown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true }) &&
        element.getBoundingClientRect().width > 0 &&
        !element.closest('[aria-hidden=true], .maplibregl-map')
    );
  const addFault = (problem, element) =>
    faults.push(`${problem}: ${element.ariaLabel ?? element.textContent}`);

  /** Measures words, because the space at the end of a line hangs outside. */
  function getWordBoxes(element) {
    const textNodes = [...element.childNodes].filter(
      ({ nodeType }) => nodeType === Node.TEXT_NODE
    );
    return textNodes.flatMap((node) =>
      [...node.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getBoundingClientRect();
      })
    );
  }

  function overflowsSideways(box, element) {
    const bounds = element.getBoundingClientRect();
    return (
      box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE
    );
  }

  for (const text of findShown('[dir=auto]')) {
    const containers = [text, text.parentElement, document.body];
    const isOutside = (box) =>
      containers.some((container) => overflowsSideways(box, container));
    if (getWordBoxes(text).some(isOutside)) {
      addFault('Text overflows', text);
    }
  }

  for (const element of findShown(
    '[data-testid=route-number], [data-testid=countdown-chip] > [dir=auto]'
  )) {
    const lineHeight = parseFloat(getComputedStyle(element).lineHeight);
    if (element.getBoundingClientRect().height > lineHeight * 1.5) {
      addFault('Number wraps', element);
    }
  }

  for (const control of findShown(CONTROLS)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TOUCH_SIZE - TOLERANCE) {
      addFault('Target is too small', control);
    }
  }
  return faults;
}
