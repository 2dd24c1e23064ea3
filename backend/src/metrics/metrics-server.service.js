import { once } from 'node:events';
import { Dependencies, Injectable } from '@nestjs/common';
import express from 'express';
import { collectDefaultMetrics } from 'prom-client';
import { SETTINGS } from '../settings/settings.js';
import { MetricsService } from './metrics.service.js';

/** Serves `GET /metrics` on a port of its own, so that the public proxy never exposes it. */
@Injectable()
@Dependencies(SETTINGS, MetricsService)
export class MetricsServerService {
  #server;

  constructor(settings, metrics) {
    this.settings = settings;
    this.metrics = metrics;
  }

  async startServer(port) {
    const { registry } = this.metrics;
    collectDefaultMetrics({ register: registry });
    this.#server = express()
      .get('/metrics', async (_request, response) => {
        response.type(registry.contentType).send(await this.metrics.renderMetrics());
      })
      .listen(port, this.settings.METRICS_HOST);
    await once(this.#server, 'listening');
  }

  beforeApplicationShutdown() {
    this.#server?.close();
  }
}
