/** Holds polls that found nothing until their token has news. It holds no database connection. */
export function createWaiters() {
  const byToken = new Map();
  let draining = false;

  function listen(token, wake) {
    if (!byToken.has(token)) byToken.set(token, new Set());
    const waiting = byToken.get(token).add(wake);
    return () => {
      waiting.delete(wake);
      if (waiting.size === 0) byToken.delete(token);
    };
  }

  const wake = (token) => byToken.get(token)?.forEach((waiter) => waiter(true));
  const wakeAll = () => byToken.forEach((_waiting, token) => wake(token));

  /** Calls `read` until it gives rows or a refusal, or `seconds` have passed. */
  async function hold(token, seconds, read) {
    const deadline = performance.now() + seconds * 1000;
    for (;;) {
      let settle, timer;
      const news = new Promise((resolve) => (settle = resolve));
      // Listening starts before the read, so a row that commits in between is not missed.
      const stopListening = listen(token, settle);
      try {
        const answer = await read();
        const left = deadline - performance.now();
        if (!answer.ok || answer.rows.length > 0 || left <= 0 || draining) return answer;
        timer = setTimeout(settle, left, false);
        if (!(await news)) return answer;
      } finally {
        clearTimeout(timer);
        stopListening();
      }
    }
  }

  return {
    hold: (token, seconds, read) => (seconds > 0 ? hold(token, seconds, read) : read()),
    wake,
    wakeAll,
    drain() {
      draining = true;
      wakeAll();
    },
  };
}
