/* eslint-env node */
import { DEV_HOST } from '../../dev/addresses';

const nodeFetch = global.fetch;

global.fetch = async (input, options) => {
  const request = new Request(input, options);
  // Firestore's WebChannel probes an external host after a transport error.
  const { hostname } = new URL(request.url);
  if (hostname !== DEV_HOST) {
    throw new Error(`hostname must be loopback, got ${hostname}`);
  }
  // Loading a test file blocks the event loop for longer than the servers keep an idle socket open.
  request.headers.set('Connection', 'close');
  return nodeFetch(request);
};
