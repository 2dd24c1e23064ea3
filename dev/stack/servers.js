import { once } from 'node:events';
import { createServer } from 'node:http';

export const LOOPBACK_HOST = '127.0.0.1';

/** Port 0 takes a free port. */
export async function startHttpServer(handler, { host = LOOPBACK_HOST, port = 0 } = {}) {
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');
  const boundPort = server.address().port;
  return {
    port: boundPort,
    url: `http://${host}:${boundPort}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Resolves to the `port` and `url` of a loopback port that a child process can listen on. */
export async function findFreeAddress() {
  const { port, url, stop } = await startHttpServer();
  await stop();
  return { port, url };
}
