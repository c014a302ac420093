/** Waits that can all be cut short, for when the network or the app comes back. */
export function createNaps() {
  const napping = new Set();
  return {
    nap: (ms) =>
      new Promise((resolve) => {
        const timer = setTimeout(wake, ms);
        napping.add(wake);
        function wake() {
          clearTimeout(timer);
          napping.delete(wake);
          resolve();
        }
      }),
    wakeAll: () => [...napping].forEach((wake) => wake()),
  };
}
