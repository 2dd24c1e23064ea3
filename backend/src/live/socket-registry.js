import { CLOSE_CODES } from '@stowhood/domain/live-protocol';

/** The authenticated sockets of one API process, by user. */
export class SocketRegistry {
  #connectionsByUserId = new Map();

  /** Holds the open `socket` until it closes. */
  addSocket(socket, { id: userId, sessionId }) {
    const connection = { socket, sessionId };
    const connections = this.#connectionsByUserId.get(userId) ?? new Set();
    this.#connectionsByUserId.set(userId, connections.add(connection));

    socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.#connectionsByUserId.delete(userId);
    });
  }

  dispatchEvent({ userIds, event }) {
    const frame = JSON.stringify(event);
    for (const userId of userIds) {
      for (const { socket, sessionId } of this.#connectionsByUserId.get(userId) ?? []) {
        if (event.type !== 'session_ended') socket.send(frame);
        else if (event.sessionId === sessionId) socket.close(CLOSE_CODES.unauthorized);
      }
    }
  }
}
