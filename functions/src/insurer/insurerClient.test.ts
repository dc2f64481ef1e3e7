import { readFileSync } from 'node:fs';
import { inspect } from 'node:util';
import { gzipSync } from 'node:zlib';
import {
  startHttpServer,
  startHttpsServer,
} from '../../../dev/insurer/loopbackServer';
import { createInsurerClient } from './insurerClient';
import { InsurerUnavailableError, SourceChangedError } from './insurerErrors';

const QUERY = { referralNumber: '12-26-04817-3', birthDate: '1954-03-14' };
const [FORM_HTML, QUEUED_HTML, MAINTENANCE_HTML, CAPTCHA_HTML] = [
  'searchForm',
  'queued',
  'maintenance',
  'captcha',
].map(name => readFileSync(`${__dirname}/fixtures/${name}.html`, 'utf8'));
const OVERSIZED_BODY = Buffer.alloc(2 * 1024 * 1024 + 1, ' ');

const servers = [];

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(servers.splice(0).map(server => server.stop()));
});

async function startSite(handleRequest, startServer = startHttpsServer) {
  const server = await startServer(0, handleRequest);
  servers.push(server);
  return server;
}

function startSearchSite(handleSearch, formHtml = FORM_HTML) {
  return startSite((request, response, body) =>
    request.url === '/'
      ? response.end(formHtml)
      : handleSearch(request, response, body),
  );
}

function createClient(site, options = {}) {
  return createInsurerClient({
    baseUrl: site.origin,
    caCertificate: site.certificatePem,
    logger: { warn: jest.fn() },
    ...options,
  });
}

function getLookupError(site, options = {}) {
  return createClient(site, options)
    .lookUpReferral(QUERY)
    .catch(error => error);
}

function createHandler(status, body = '', headers = {}) {
  return jest.fn((_request, response) =>
    response.writeHead(status, headers).end(body),
  );
}

describe.each([
  ['form request', startSite],
  ['search request', startSearchSite],
])('a fault in the %s', (_step, startFaultySite) => {
  it.each([
    ['a reset', request => request.socket.destroy(), 'code=ECONNRESET'],
    [
      'a reset in mid-body',
      (request, response) =>
        response.write(QUEUED_HTML, () => request.socket.destroy()),
      'connection failed',
    ],
    ['HTTP 429', createHandler(429), 'status=429'],
    ['HTTP 503', createHandler(503), 'status=503'],
    [
      'a maintenance page',
      createHandler(200, MAINTENANCE_HTML),
      'maintenance page',
    ],
  ])(
    'reports %s as unavailable',
    async (_title, handleRequest, expectedMessage) => {
      const error = await getLookupError(await startFaultySite(handleRequest));

      expect(error).toBeInstanceOf(InsurerUnavailableError);
      expect(error.message).toContain(expectedMessage);
      expect(inspect(error, { depth: null })).not.toMatch(/04817|1954-03/);
    },
  );

  it.each([
    [
      'an oversized body',
      createHandler(200, OVERSIZED_BODY),
      'exceeds 2097152 bytes',
    ],
    [
      'an oversized compressed body',
      createHandler(200, gzipSync(OVERSIZED_BODY), {
        'Content-Encoding': 'gzip',
      }),
      'exceeds 2097152 bytes',
    ],
    ['a CAPTCHA page', createHandler(200, CAPTCHA_HTML), 'CAPTCHA page'],
    ['HTTP 404', createHandler(404), 'status=404'],
    [
      'a redirect loop',
      createHandler(302, '', { Location: '/loop' }),
      'redirect count exceeds 5',
    ],
  ])(
    'reports %s as source changed',
    async (_title, handleRequest, expectedMessage) => {
      const error = await getLookupError(await startFaultySite(handleRequest));

      expect(error).toBeInstanceOf(SourceChangedError);
      expect(error.message).toContain(expectedMessage);
    },
  );

  it('times out on a stall in mid-body', async () => {
    const site = await startFaultySite((_request, response) =>
      response.write('<html>'),
    );

    const error = await getLookupError(site, { timeoutMs: 500 });

    expect(error).toBeInstanceOf(InsurerUnavailableError);
    expect(error.message).toContain('exceeded timeoutMs=500');
  });
});

describe.each([
  ['http', startHttpServer],
  ['another origin', startHttpsServer],
])('a target on %s', (_title, startServer) => {
  const handleRequest = createHandler(200, QUEUED_HTML);

  it.each([302, 307, 308])(
    'gets no request after a %d redirect',
    async status => {
      const target = await startSite(handleRequest, startServer);
      const site = await startSearchSite(
        createHandler(status, '', { Location: target.origin }),
      );

      expect(await getLookupError(site)).toBeInstanceOf(SourceChangedError);
      expect(handleRequest).not.toHaveBeenCalled();
    },
  );

  it('gets no request as the form action', async () => {
    const target = await startSite(handleRequest, startServer);
    const site = await startSearchSite(
      handleRequest,
      FORM_HTML.replace('/szukaj', `${target.origin}/`),
    );

    expect(await getLookupError(site)).toBeInstanceOf(SourceChangedError);
    expect(handleRequest).not.toHaveBeenCalled();
  });
});

it('refuses an untrusted certificate', async () => {
  const site = await startSearchSite(createHandler(200, QUEUED_HTML));

  const error = await getLookupError(site, { caCertificate: undefined });

  expect(error).toBeInstanceOf(InsurerUnavailableError);
  expect(error.message).toBe(
    'form request: connection failed with code=DEPTH_ZERO_SELF_SIGNED_CERT',
  );
});

it('refuses an http baseUrl', async () => {
  const site = await startSite(createHandler(200), startHttpServer);

  expect(() => createClient(site)).toThrow('baseUrl must use https:');
});

it('ignores proxy environment variables', async () => {
  const proxy = await startSite(createHandler(502), startHttpServer);
  const site = await startSearchSite(createHandler(200, QUEUED_HTML));
  jest.replaceProperty(process, 'env', { https_proxy: proxy.origin });

  const record = await createClient(site).lookUpReferral(QUERY);

  expect(record.queuePosition).toBe(1843);
});

it('reuses the connection but not the cookies of an earlier lookup', async () => {
  const handleSearch = createHandler(200, QUEUED_HTML, {
    'Set-Cookie': 'session=1',
  });
  const client = createClient(await startSearchSite(handleSearch));

  await client.lookUpReferral(QUERY);
  await client.lookUpReferral(QUERY);

  const [[firstRequest], [secondRequest]] = handleSearch.mock.calls;
  expect(secondRequest.socket).toBe(firstRequest.socket);
  expect(secondRequest.headers.cookie).toBeUndefined();
});
