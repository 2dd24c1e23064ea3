import { defineConfig } from '@playwright/test';
import browserConfig from '../playwright.config.js';

const { timeout, expect, forbidOnly, reporter, build } = browserConfig;

export default defineConfig({ timeout, expect, forbidOnly, reporter, build });
