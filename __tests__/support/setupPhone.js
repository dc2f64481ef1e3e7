/* eslint-env jest, node */
const http = require('node:http');
const NodeXMLHttpRequest = require('xhr2');
require('./loopbackFetch');
// The emulators respond at any time, so updates cannot be wrapped in act(), which the automatic setup demands.
require('@testing-library/react-native/dont-cleanup-after-each');

const LONG_TIMEOUT_MS = 30000;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('@shopify/flash-list/jestSetup');

// Firestore's React Native build uses WebChannel over XMLHttpRequest, which Node lacks.
// With keepAlive, requests on reused sockets fail and WebChannel backs off for seconds.
NodeXMLHttpRequest.nodejsSet({
  httpAgent: new http.Agent({ keepAlive: false }),
});
global.XMLHttpRequest = class extends NodeXMLHttpRequest {
  // xhr2 warns about the empty body that WebChannel passes with a GET request.
  send(body) {
    super.send(body || null);
  }
};

// WebChannel leaves a 45 s timeout pending after terminate(), which would keep Jest alive.
const nodeSetTimeout = global.setTimeout;
global.setTimeout = (callback, delayMs, ...callbackArguments) => {
  const timer = nodeSetTimeout(callback, delayMs, ...callbackArguments);
  return delayMs >= LONG_TIMEOUT_MS ? timer.unref() : timer;
};
