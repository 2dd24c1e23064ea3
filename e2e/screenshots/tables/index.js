import { VIEWPORTS } from '../../support/open-app.js';
import { ACCOUNT_ROWS } from './account.js';
import { CONSOLE_ROWS } from './console.js';
import { HOSTED_ROWS, MAIL_ROWS } from './hosted.js';
import { HOSTING_ROWS } from './hosting.js';
import { MESSAGING_ROWS } from './messaging.js';
import { RENTAL_ROWS } from './rentals.js';
import { SEARCH_ROWS } from './search.js';
import { LONG_TEXT_ROWS, STATE_ROWS } from './states.js';

const PHONE_VIEWPORTS = [VIEWPORTS.regular, VIEWPORTS.small];
const DESKTOP_VIEWPORTS = [
  { width: 1440, height: 900 },
  { width: 1280, height: 720 },
];

const APP_ROWS = [
  ...SEARCH_ROWS,
  ...HOSTING_ROWS,
  ...MESSAGING_ROWS,
  ...RENTAL_ROWS,
  ...ACCOUNT_ROWS,
  ...STATE_ROWS,
  ...LONG_TEXT_ROWS,
];

/**
 * Each row is one test. It loads `path` (or a blank page), signed in as `account`.
 * - `screens` maps a screen's name to the steps that lead to it from the screen above it.
 * - `expectedErrors` matches the browser console errors that the row provokes.
 * - `isLoading` marks a row whose requests are stalled.
 * - `loadsPerViewport` is for a layout that depends on the safe area's frame, which a browser
 *   measures only at load.
 */
export const SCREEN_GROUPS = [
  { group: 'app', rows: APP_ROWS, viewports: PHONE_VIEWPORTS },
  { group: 'hosted', rows: HOSTED_ROWS, viewports: PHONE_VIEWPORTS },
  { group: 'mail', rows: MAIL_ROWS, viewports: PHONE_VIEWPORTS },
  { group: 'console', rows: CONSOLE_ROWS, viewports: DESKTOP_VIEWPORTS },
];
