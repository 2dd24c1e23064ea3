import path from 'node:path';
import { Module } from '@nestjs/common';
import express from 'express';
import { HelpController } from './help.controller.js';

@Module({ controllers: [HelpController] })
export class HelpModule {
  configure(consumer) {
    consumer
      .apply(express.static(path.join(import.meta.dirname, 'public')))
      .forRoutes('assets/help');
  }
}
