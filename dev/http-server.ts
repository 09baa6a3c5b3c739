import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from './ports';

export interface HttpServer {
  url: string;
  stop(): Promise<void>;
}

/** Port 0 selects a free port. */
export async function startHttpServer(listener: RequestListener, port = 0, host = LOOPBACK_HOST): Promise<HttpServer> {
  const server = createServer(listener).listen(port, host);
  // The default timeout closes an idle connection just as a client reuses it, which resets that request.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
