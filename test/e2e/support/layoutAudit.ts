/** Runs in the page. Returns one line for each clipped, overlapping, hidden or small element. */
export function findLayoutFaults(): string[] {
  const TOLERANCE = 1;
  const MIN_TARGET_SIZE = 47.5;
  const CONTROL_SELECTOR = 'button, input, textarea, [role=radio], [role=switch], [role=tab]';
  const faults: string[] = [];
  const root = document.querySelector('[aria-modal]') ?? document.querySelector('main')!;

  const getName = (element: Element) =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const isCoveredScreen = (element: Element) => element.querySelector('[data-testid=top-bar]');
  const coveredScreens = [...root.querySelectorAll('[aria-hidden=true]')].filter(isCoveredScreen);
  const findShown = (selector: string) =>
    [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility() && !coveredScreens.some((screen) => screen.contains(element))
    );

  function findScroller(element: Element) {
    let ancestor = element.parentElement;
    while (ancestor && getComputedStyle(ancestor).overflowY !== 'auto')
      ancestor = ancestor.parentElement;
    return ancestor;
  }

  function areOverlapping(first: Element, second: Element) {
    const [a, b] = [first.getBoundingClientRect(), second.getBoundingClientRect()];
    const overlapWidth = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const overlapHeight = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    // Line boxes have 4 px of leading that no glyph uses.
    return overlapWidth > TOLERANCE && overlapHeight > 4;
  }

  function hasBrokenWord(element: Element) {
    const node = element.firstChild;
    if (!(node instanceof Text)) return false;
    return [...node.data.matchAll(/\b\w{2,20}\b/g)].some((match) => {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      return new Set([...range.getClientRects()].map((rect) => rect.top)).size > 1;
    });
  }

  const texts = findShown('[dir=auto]:not(input, textarea)').filter(
    (element) => element.textContent
  );
  const controls = findShown(CONTROL_SELECTOR);
  const bars = findShown('[data-testid$=-bar]');

  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_SIZE)
      faults.push(`${getName(control)} is ${width}×${height}`);
  }

  for (const [index, text] of texts.entries()) {
    const isEllipsized = getComputedStyle(text).textOverflow === 'ellipsis';
    if (!isEllipsized && text.scrollWidth > text.clientWidth + TOLERANCE)
      faults.push(`${getName(text)} is clipped`);
    if (hasBrokenWord(text)) faults.push(`${getName(text)} breaks inside a word`);
    const overlapped = texts
      .slice(index + 1)
      .find((other) => areOverlapping(text, other) && findScroller(other) === findScroller(text));
    if (overlapped) faults.push(`${getName(text)} overlaps ${getName(overlapped)}`);
  }

  for (const element of [...texts, ...controls]) {
    const rect = element.getBoundingClientRect();
    const scroller = findScroller(element);
    const ownBar = bars.find((bar) => bar.contains(element));
    const bounds = (ownBar ?? scroller ?? document.body).getBoundingClientRect();
    let { top, bottom } = bounds;
    for (const bar of ownBar ? [] : bars) {
      const barRect = bar.getBoundingClientRect();
      if (barRect.top < innerHeight / 2) top = Math.max(top, barRect.bottom);
      else bottom = Math.min(bottom, barRect.top);
    }
    const scrollUpRange = scroller?.scrollTop ?? 0;
    const scrollDownRange = scroller
      ? scroller.scrollHeight - scroller.clientHeight - scrollUpRange
      : 0;
    const overflow = Math.max(
      bounds.left - rect.left,
      rect.right - bounds.right,
      top - rect.top - scrollUpRange,
      rect.bottom - scrollDownRange - bottom
    );
    if (overflow > TOLERANCE) faults.push(`${getName(element)} cannot be seen in full`);
  }
  return faults;
}
