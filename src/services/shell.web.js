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

function listen(event, listener, options) {
  window.addEventListener(event, listener, options);
  return () => window.removeEventListener(event, listener, options);
}

export const warnBeforeUnload = () => listen('beforeunload', (event) => event.preventDefault());

/** A touch that starts to scroll cancels a drag. The listener must be there before the touch. */
export function holdScrollingWhile(isDragging) {
  const hold = (event) => isDragging() && event.cancelable && event.preventDefault();
  return listen('touchmove', hold, { capture: true, passive: false });
}
