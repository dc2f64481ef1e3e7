import { once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import * as z from 'zod';
import { DEV_HOST } from '../addresses';

export type RequestHandler = (
  request: IncomingMessage,
  response: ServerResponse,
  body: string,
) => void | Promise<void>;

interface LoopbackServer {
  origin: string;
  /** Also closes idle and stalled connections. */
  stop(): Promise<void>;
}

const addressSchema = z.object({ port: z.number() });

async function startServer(
  server: http.Server,
  protocol: string,
  port: number,
  handleRequest: RequestHandler,
): Promise<LoopbackServer> {
  server.on('request', (request, response) => {
    text(request)
      .then(body => handleRequest(request, response, body))
      .catch(error => response.writeHead(500).end(String(error)));
  });
  await once(server.listen(port, DEV_HOST), 'listening');
  return {
    origin: `${protocol}//${DEV_HOST}:${addressSchema.parse(server.address()).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function startHttpServer(
  port: number,
  handleRequest: RequestHandler,
): Promise<LoopbackServer> {
  return startServer(http.createServer(), 'http:', port, handleRequest);
}

/** Serves a new self-signed certificate, whose private key exists only in memory. */
export async function startHttpsServer(
  port: number,
  handleRequest: RequestHandler,
): Promise<LoopbackServer & { certificatePem: string }> {
  const ipAddressNameType = 7;
  const { private: key, cert } = await generate(
    [{ name: 'commonName', value: DEV_HOST }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        {
          name: 'subjectAltName',
          altNames: [{ type: ipAddressNameType, ip: DEV_HOST }],
        },
      ],
    },
  );
  const server = await startServer(
    https.createServer({ key, cert }),
    'https:',
    port,
    handleRequest,
  );
  return { ...server, certificatePem: cert };
}
