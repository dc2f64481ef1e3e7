import { once } from 'node:events';
import { createServer } from 'node:net';
import { DEV_HOST, DEV_PORTS } from '../addresses';

export async function assertPortsAreFree(): Promise<void> {
  for (const [service, port] of Object.entries(DEV_PORTS)) {
    const server = createServer().listen(port, DEV_HOST);
    try {
      await once(server, 'listening');
    } catch {
      throw new Error(
        `port=${port} (${service}) is in use. Stop the other "npm run dev" or "npm test" first.`,
      );
    }
    await once(server.close(), 'close');
  }
}
