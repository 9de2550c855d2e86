/** Resolves when `promise` settles either way, or after `timeoutMs`. */
export function waitUntilSettled(
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs);
    function stopWaiting() {
      clearTimeout(timer);
      resolve();
    }
    promise.then(stopWaiting, stopWaiting);
  });
}
