import { Dependencies, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';

// Process managers commonly send SIGKILL 30 seconds after SIGTERM.
export const SHUTDOWN_GRACE_PERIOD_MS = 25_000;

/** Nest waits for open connections to close, which a busy keep-alive connection never does. */
@Injectable()
@Dependencies(HttpAdapterHost)
export class HttpShutdownService {
  #gracePeriodTimer;

  constructor(adapterHost) {
    this.adapterHost = adapterHost;
  }

  beforeApplicationShutdown() {
    const server = this.adapterHost.httpAdapter?.getHttpServer();
    // The worker loads this module too, without a server.
    if (!server) return;

    server.prependListener('request', (_request, response) => {
      response.setHeader('Connection', 'close');
    });
    // Closes the connection of each request in flight soon after its response. 0 means no timeout.
    server.keepAliveTimeout = 1;
    this.#gracePeriodTimer = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_GRACE_PERIOD_MS,
    );
  }

  onApplicationShutdown() {
    clearTimeout(this.#gracePeriodTimer);
  }
}
