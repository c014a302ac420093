import { useMemo, useSyncExternalStore } from 'react';
import { onForeground } from '@/services/foreground';

const listeners = new Set();
const tick = () => listeners.forEach((listener) => listener());
const currentMinute = () => Math.floor(Date.now() / 60_000);
let timer, stopForeground;

function subscribe(listener) {
  if (listeners.size === 0) {
    timer = setInterval(tick, 1000);
    stopForeground = onForeground(tick);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(timer);
    stopForeground();
  };
}

/** The current minute. All screens share one timer and redraw only when the minute changes. */
export function useNow() {
  const minute = useSyncExternalStore(subscribe, currentMinute);
  return useMemo(() => new Date(minute * 60_000), [minute]);
}
