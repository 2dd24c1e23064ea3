import { Dependencies, Injectable } from '@nestjs/common';
import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import { TASK_METADATA } from './job.decorators.js';

export function isSweep(task) {
  return Boolean(task.schedule);
}

@Injectable()
@Dependencies(DiscoveryService, MetadataScanner)
export class TaskRegistryService {
  constructor(discovery, metadataScanner) {
    this.discovery = discovery;
    this.metadataScanner = metadataScanner;
  }

  /** Lists each `@JobHandler` and `@Sweep` method as `{ name, schedule?, handler }`. */
  listTasks() {
    const providers = this.discovery
      .getProviders()
      .filter(({ metatype, instance }) => metatype && instance);
    return providers.flatMap(({ instance }) =>
      this.metadataScanner.getAllMethodNames(Object.getPrototypeOf(instance)).flatMap((key) => {
        const task = Reflect.getMetadata(TASK_METADATA, instance[key]);
        return task ? [{ ...task, handler: instance[key].bind(instance) }] : [];
      }),
    );
  }

  listSweepNames() {
    return this.listTasks()
      .filter(isSweep)
      .map(({ name }) => name);
  }
}
