export const restart = () => location.assign('/');

export function applyDisplay({ scheme, language, background }) {
  document.documentElement.lang = language;
  Object.assign(document.documentElement.style, { colorScheme: scheme, background });
  document.querySelector('meta[name="theme-color"]').content = background;
}

/** Browsers read live regions by themselves. */
export function announce() {}

export function keepStorage() {
  navigator.storage?.persist?.();
}

/** The router does not ask before the browser's own Back or reload, so they are held here. */
export function holdPage(onBack) {
  const holding = new AbortController();
  const { signal } = holding;
  function onNavigate(event) {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }
  window.navigation?.addEventListener('navigate', onNavigate, { signal });
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  return () => holding.abort();
}

/** A touch that starts to scroll cancels a drag. The listener must be there before the touch. */
export function holdScrollingWhile(isDragging) {
  const hold = (event) => isDragging() && event.cancelable && event.preventDefault();
  const options = { capture: true, passive: false };
  window.addEventListener('touchmove', hold, options);
  return () => window.removeEventListener('touchmove', hold, options);
}
