const originalSetTimeout = global.setTimeout;

afterEach(() => {
  global.setTimeout = originalSetTimeout;
});

/** Returns a function that fires, early, the timeouts of `timeoutMs` that were set after this call. */
export function captureTimeouts(timeoutMs) {
  const callbacks = [];
  global.setTimeout = (callback, delayMs, ...callbackArguments) => {
    if (delayMs === timeoutMs) {
      callbacks.push(callback);
    }
    return originalSetTimeout(callback, delayMs, ...callbackArguments);
  };
  return () => callbacks.splice(0).forEach(callback => callback());
}
