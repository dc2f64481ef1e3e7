import { Agent } from 'node:https';
import { startHttpsServer } from '../../../dev/insurer/loopbackServer';
import { InsurerSession } from './insurerSession';

let server;

afterEach(() => server.stop());

async function startSession(handleRequest) {
  server = await startHttpsServer(0, handleRequest);
  const httpsAgent = new Agent({ keepAlive: true, ca: server.certificatePem });
  return new InsurerSession({
    origin: server.origin,
    httpsAgent,
    timeoutMs: 20000,
  });
}

it.each([
  [302, 'GET result=1'],
  [303, 'GET result=1'],
  [307, 'POST result=1 n=12-345'],
])('follows a %d redirect with its cookie', async (status, expectedText) => {
  const session = await startSession((request, response, body) =>
    request.url === '/'
      ? response
          .writeHead(status, {
            Location: '/wynik',
            'Set-Cookie': 'result=1; Secure',
          })
          .end()
      : response.end(`${request.method} ${request.headers.cookie} ${body}`),
  );

  const { page } = await session.fetchPage('search request', {
    url: new URL(server.origin),
    body: new URLSearchParams('n=12-345'),
  });

  expect(page.content.text.trim()).toBe(expectedText);
});

it('repeats the form request when a reused connection is reset', async () => {
  const usedSockets = new Set();
  const session = await startSession(({ socket }, response) => {
    if (usedSockets.has(socket)) {
      socket.destroy();
      return;
    }
    usedSockets.add(socket);
    response.end(`connection ${usedSockets.size}`);
  });
  const request = { url: new URL(server.origin) };
  await session.fetchPage('form request', request);

  const { page } = await session.fetchPage('form request', request);

  expect(page.content.text.trim()).toBe('connection 2');
});
