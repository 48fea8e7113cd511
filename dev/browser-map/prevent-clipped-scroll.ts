/**
 * A browser scrolls an `overflow: hidden` view to reveal a focused child, which
 * displaces a sheet. On a phone such a view never scrolls.
 */
export function preventClippedScroll(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (!(target instanceof HTMLElement)) return;
      if (getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
    },
    { capture: true }
  );
}
