import { createRequire } from 'node:module';
import path from 'node:path';
import { Module } from '@nestjs/common';
import express from 'express';

const INTER_PACKAGE_PATH = createRequire(import.meta.url).resolve('@fontsource/inter/package.json');
const FONT_DIRECTORY = path.join(path.dirname(INTER_PACKAGE_PATH), 'files');

/** Serves the style sheet and fonts that the pages from render-page.js share. */
@Module({})
export class HostedPagesModule {
  configure(consumer) {
    consumer.apply(express.static(FONT_DIRECTORY, { maxAge: '30d' })).forRoutes('assets/fonts');
    consumer
      .apply(express.static(path.join(import.meta.dirname, 'public')))
      .forRoutes('assets/hosted-pages');
  }
}
