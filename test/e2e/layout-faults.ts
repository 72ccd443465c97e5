import type { Frame } from '@playwright/test';

/** Runs in the app's window, so it uses nothing from this module. It checks the top dialog, or else the screen. */
function listFaultsInPage(): string[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR = 'button, input, textarea, [role=switch], [role=radio], [role=tab], [role=slider]';
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const faults = new Set<string>();

  const listVisible = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden=true], [data-testid=tap-target]'),
    );
  const getName = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const listAncestors = ({ parentElement }) =>
    parentElement && parentElement !== root ? [parentElement, ...listAncestors(parentElement)] : [];
  const findScroller = (element) =>
    listAncestors(element).find((ancestor) => /auto|scroll/.test(getComputedStyle(ancestor).overflowY));

  function intersectRects(first, second) {
    const [left, top] = [Math.max(first.left, second.left), Math.max(first.top, second.top)];
    const [right, bottom] = [Math.min(first.right, second.right), Math.min(first.bottom, second.bottom)];
    return new DOMRect(left, top, Math.max(0, right - left), Math.max(0, bottom - top));
  }

  function getVisibleRect(element) {
    const clips = listAncestors(element).filter(
      (ancestor) => getComputedStyle(ancestor).overflow !== 'visible',
    );
    return [element, ...clips]
      .map((each) => each.getBoundingClientRect())
      .reduce(intersectRects, new DOMRect(0, 0, innerWidth, innerHeight));
  }

  function hasBrokenWord({ childNodes }) {
    return [...childNodes].some((node) =>
      [...(node.nodeValue ?? '').matchAll(/(?<!\S)\p{L}+(?!\S)/gu)].some(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1;
      }),
    );
  }

  function checkText(text) {
    const isClamped = getComputedStyle(text).webkitLineClamp !== 'none';
    const isTruncated =
      text.scrollWidth > text.clientWidth || (isClamped && text.scrollHeight > text.clientHeight + TOLERANCE);
    if (isTruncated || text.getBoundingClientRect().right > innerWidth)
      faults.add(`${getName(text)} is truncated`);
    if (hasBrokenWord(text)) faults.add(`${getName(text)} has a word that is split across lines`);
  }

  function checkOverlaps(elements) {
    const rects = elements.map(getVisibleRect);
    elements.forEach((element, index) => {
      elements.slice(0, index).forEach((other, otherIndex) => {
        const { width, height } = intersectRects(rects[index], rects[otherIndex]);
        if (Math.min(width, height) > TOLERANCE && !element.contains(other) && !other.contains(element))
          faults.add(`${getName(element)} overlaps ${getName(other)}`);
      });
    });
  }

  /** `scrollIntoView` would also scroll the views that a user cannot. */
  function checkControl(control) {
    const { width, height, top } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_SIZE) faults.add(`${getName(control)} is ${width} by ${height}`);
    const scroller = findScroller(control);
    const scrollTop = scroller?.scrollTop;
    if (scroller) scroller.scrollTop += top - scroller.getBoundingClientRect().top;
    const visibleRect = getVisibleRect(control);
    const expectedHeight = Math.min(height, Math.max(MIN_TARGET_SIZE, scroller?.clientHeight ?? height));
    if (visibleRect.width < width - TOLERANCE || visibleRect.height < expectedHeight - TOLERANCE)
      faults.add(`${getName(control)} is clipped or unreachable`);
    if (scroller) scroller.scrollTop = scrollTop;
  }

  /** React Native rejects it, although a browser draws it. */
  function checkBareText(view) {
    if ([...view.childNodes].some((node) => node instanceof Text))
      faults.add(`${getName(view)} has text outside a Text`);
  }

  listVisible('div:not([dir]), button').forEach(checkBareText);
  const controls = listVisible(CONTROL_SELECTOR);
  // A chat row limits its lines on purpose.
  const texts = listVisible('[dir=auto]:not(input, textarea, [role=listitem] *)');
  texts.forEach(checkText);
  checkOverlaps([...controls, ...texts]);
  controls.forEach(checkControl);
  return [...faults];
}

/** Lists truncated text, and controls that overlap, are clipped, cannot be scrolled to or are too small. */
export function listLayoutFaults(frame: Frame): Promise<string[]> {
  return frame.evaluate(listFaultsInPage);
}
