/** Runs in the page, so it can use nothing outside its own body. Returns one description per fault. */
export const findLayoutFaults = () => {
  const MIN_TAP_SIZE = 44;
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR = '[role=button], [role=link], [role=tab], [role=radio], [role=switch], input';

  const isShown = (element) =>
    element.checkVisibility() &&
    !element.closest('[aria-hidden=true], [data-testid=dev-tools], [data-testid=stand-in-camera]');

  const isInsideAncestors = (rect, element, isInScrollView = false) => {
    if (element === document.body) return true;
    const { display, overflowY } = getComputedStyle(element);
    const bounds = element.getBoundingClientRect();
    const canScroll = isInScrollView || overflowY === 'auto';
    const fitsWidth = rect.left >= bounds.left - TOLERANCE && rect.right <= bounds.right + TOLERANCE;
    // A glyph box is taller than a tight line, so the test uses its middle half.
    const fitsHeight = rect.top + rect.height / 4 >= bounds.top && rect.bottom - rect.height / 4 <= bounds.bottom;
    const hasBox = display !== 'contents' && bounds.height > 0;
    if (hasBox && !(fitsWidth && (fitsHeight || canScroll))) return false;
    return isInsideAncestors(rect, element.parentElement, canScroll);
  };

  const findWordFaults = (textNode) =>
    [...textNode.data.matchAll(/[^\s-]+/g)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const rects = [...range.getClientRects()].filter((rect) => rect.width > 0);
      const isUrl = word.includes('/');
      if (rects.length > 1 && !isUrl) return [`"${word}" is split across lines`];
      return rects.every((rect) => isInsideAncestors(rect, textNode.parentElement)) ? [] : [`"${word}" overflows`];
    });

  const findTapTargetFaults = (control) => {
    const { offsetWidth, offsetHeight } = control;
    const isLargeEnough = Math.min(offsetWidth, offsetHeight) >= MIN_TAP_SIZE;
    return isLargeEnough ? [] : [`"${control.ariaLabel ?? control.textContent}" is ${offsetWidth}×${offsetHeight} pt`];
  };

  const shownElements = [...document.body.querySelectorAll('*')].filter(isShown);
  const textNodes = shownElements.flatMap((element) => [...element.childNodes]).filter((node) => node instanceof Text);
  const controls = shownElements.filter((element) => element.matches(CONTROL_SELECTOR));
  return [...textNodes.flatMap(findWordFaults), ...controls.flatMap(findTapTargetFaults)];
};
