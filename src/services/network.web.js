import { onForeground } from './foreground';

// In Chromium, NetInfo listens to the connection's type and not to these two events.
export const network = {
  subscribe(listener) {
    const tell = () => listener(navigator.onLine);
    const events = ['online', 'offline'];
    events.forEach((event) => window.addEventListener(event, tell));
    const stop = onForeground(tell);
    tell();
    return () => {
      events.forEach((event) => window.removeEventListener(event, tell));
      stop();
    };
  },
};
