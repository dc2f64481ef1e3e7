const loopbackFetch = global.fetch;

afterEach(() => {
  global.fetch = loopbackFetch;
});

/**
 * Routes the fetch requests whose URL contains `urlPart` through `handleRequest`, which receives a
 * function that forwards the request. Returns the handler's mock. Ends with the test or with `restoreNetwork`.
 */
export function interceptRequests(
  urlPart,
  handleRequest = forwardRequest => forwardRequest(),
) {
  const handler = jest.fn(handleRequest);
  const previousFetch = global.fetch;
  global.fetch = (input, options) => {
    const forwardRequest = () => previousFetch(input, options);
    return String(input.url ?? input).includes(urlPart)
      ? handler(forwardRequest)
      : forwardRequest();
  };
  return handler;
}

export function failRequests(urlPart) {
  return interceptRequests(urlPart, () =>
    Promise.reject(new TypeError('Network request failed')),
  );
}

export function suspendRequests(urlPart) {
  return interceptRequests(urlPart, () => new Promise(() => {}));
}

/** The server handles each request, and the app sees a network error. */
export function dropResponses(urlPart) {
  return interceptRequests(urlPart, async forwardRequest => {
    await forwardRequest();
    throw new TypeError('Network request failed');
  });
}

export function restoreNetwork() {
  global.fetch = loopbackFetch;
}
