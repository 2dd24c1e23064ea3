import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { readJsonFile, writeJsonFile } from '../stack/json-file.js';
import { LOOPBACK_HOST } from '../stack/servers.js';

/**
 * Forwards a free loopback port to `targetPort` until this process exits, and resolves to that port.
 * It prefers the port of the previous start, under which the browser keeps its storage.
 */
export async function startPortForwarder(targetPort) {
  const server = createServer((socket) => {
    // An error closes both sockets, which is all that the browser needs to know.
    pipeline(socket, connect(targetPort, LOOPBACK_HOST), socket, () => {});
  });
  const listenOnPort = (port) => once(server.listen(port, LOOPBACK_HOST), 'listening');

  const portFilePath = path.join(import.meta.dirname, `../.state/forwarder-${targetPort}.json`);
  await listenOnPort(readJsonFile(portFilePath, 0)).catch(() => listenOnPort(0));
  const { port } = server.address();
  writeJsonFile(portFilePath, port);
  return port;
}
