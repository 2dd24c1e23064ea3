import path from 'node:path';
import { LOGO_PATH } from '@stowhood/domain/logo';
import { PALETTES } from '@stowhood/domain/palette';
import { Eta } from 'eta';

const eta = new Eta({ views: path.join(import.meta.dirname, '..'), cache: true });

function formatColorVariables(palette) {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

const BRAND = {
  logoPath: LOGO_PATH,
  lightColors: formatColorVariables(PALETTES.light),
  darkColors: formatColorVariables(PALETTES.dark),
};

/**
 * Renders the Eta template at `templatePath`, relative to src/. A page starts with
 * `<% layout('/hosted-pages/layout', { title }) %>`.
 */
export function renderPage(templatePath, data) {
  return eta.render(templatePath, { ...data, brand: BRAND });
}

/**
 * A page with one message and a link: `{ icon, tone, title, message, linkUrl, linkLabel? }`.
 * `icon` is an id in icons.eta; `tone` is accent, good, caution or bad.
 */
export function renderMessagePage(content) {
  return renderPage('hosted-pages/message-page', content);
}
