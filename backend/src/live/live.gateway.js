import { once } from 'node:events';
import { Dependencies, Logger } from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';
import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS, LIVE_PATH } from '@stowhood/domain/live-protocol';
import { SessionsService } from '../auth/sessions.service.js';
import { LiveSubscriptionService } from './live-subscription.service.js';
import { SocketRegistry } from './socket-registry.js';

const TOKEN_TIMEOUT_MS = 10_000;
const MAX_CLIENT_FRAME_BYTES = 4096;
const READY_FRAME = JSON.stringify({ type: 'ready' });
const HEARTBEAT_FRAME = JSON.stringify({ type: 'heartbeat' });

/** The server side of domain/live-protocol. The global guard covers only HTTP. */
@WebSocketGateway({ path: LIVE_PATH, maxPayload: MAX_CLIENT_FRAME_BYTES })
@Dependencies(SessionsService, LiveSubscriptionService)
export class LiveGateway {
  #logger = new Logger(LiveGateway.name);
  #registry = new SocketRegistry();
  #socketsAwaitingPong = new WeakSet();
  #server;
  #heartbeatTimer;

  constructor(sessions, subscription) {
    this.sessions = sessions;
    this.subscription = subscription;
  }

  afterInit(server) {
    this.#server = server;
  }

  async onApplicationBootstrap() {
    // The worker loads this module too, without a server.
    if (!this.#server) return;

    this.#heartbeatTimer = setInterval(() => this.sendHeartbeats(), HEARTBEAT_INTERVAL_MS);
    await this.subscription.startListening({
      onEvent: (envelope) => this.#registry.dispatchEvent(envelope),
      onInterruption: () =>
        this.#server.clients.forEach((socket) => socket.close(CLOSE_CODES.tryAgainLater)),
    });
  }

  beforeApplicationShutdown() {
    clearInterval(this.#heartbeatTimer);
  }

  async handleConnection(socket) {
    try {
      const isAuthenticated = await this.#authenticateSocket(socket);
      if (!isAuthenticated) socket.close(CLOSE_CODES.unauthorized);
      else if (!this.subscription.isListening) socket.close(CLOSE_CODES.tryAgainLater);
      else socket.send(READY_FRAME);
    } catch (error) {
      this.#logger.debug(`WebSocket handshake failed: ${error.name}`);
      socket.close(CLOSE_CODES.tryAgainLater);
    }
  }

  /** Drops sockets that ignored the last ping. Clients cannot see pings, so they get a frame too. */
  sendHeartbeats() {
    for (const socket of this.#server.clients) {
      if (this.#socketsAwaitingPong.has(socket)) {
        socket.terminate();
        continue;
      }
      this.#socketsAwaitingPong.add(socket);
      socket.once('pong', () => this.#socketsAwaitingPong.delete(socket));
      socket.ping();
      socket.send(HEARTBEAT_FRAME);
    }
  }

  async #authenticateSocket(socket) {
    const [frame] = await once(socket, 'message', {
      signal: AbortSignal.timeout(TOKEN_TIMEOUT_MS),
    });
    const { token } = JSON.parse(frame);
    const user = await this.sessions.authenticateToken(token);
    if (!user || socket.readyState !== socket.OPEN) return false;

    this.#registry.addSocket(socket, user);
    // The session's end may have been dispatched between the first check and the registration.
    return (await this.sessions.authenticateToken(token)) !== null;
  }
}
