import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { LOOPBACK_HOST } from './servers.js';

const DEFAULT_POSTGRES_PORT = 5432;

/** Relays TCP to the server in `targetUrl`, so that a test can break only its own connections. */
export async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let mode = 'relay';

  function relayData(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    if (mode === 'stall') source.pause();
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'reset') {
      client.resetAndDestroy();
      return;
    }
    const target = connect({ host: hostname, port: port || DEFAULT_POSTGRES_PORT, noDelay: true });
    relayData(client, target);
    relayData(target, client);
  }).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  /** "relay" passes data on, "stall" holds it back, and "reset" drops open and new connections. */
  function setMode(nextMode) {
    mode = nextMode;
    for (const socket of sockets) {
      if (mode === 'relay') socket.resume();
      else if (mode === 'stall') socket.pause();
      else socket.destroy();
    }
  }

  const url = new URL(targetUrl);
  url.host = `${LOOPBACK_HOST}:${server.address().port}`;
  return {
    url: url.href,
    setMode,
    async stop() {
      setMode('reset');
      await once(server.close(), 'close');
    },
  };
}
