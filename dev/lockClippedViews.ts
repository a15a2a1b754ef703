/** A browser scrolls a view with `overflow: hidden` to follow focus or a resize. A phone never does. */
export function lockClippedViews(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden')
        target.scrollTop = 0;
    },
    { capture: true },
  );
}
