import { html } from 'lit-html';
import { renderCopyButton } from './parts.js';
import { config } from './state.js';

const PHONES = [
  { label: 'Renter', email: config.accounts.renter.email },
  { label: 'Host', email: config.accounts.host.email },
];
const RECENT_CODE_MS = 120_000;

/** The code that `email` received in the last two minutes, if any. */
function findRecentCode(inbox, email) {
  const isRecent = (time) => Date.now() - new Date(time) < RECENT_CODE_MS;
  return inbox?.items.find(
    ({ to, code, receivedAt }) => to === email && code && isRecent(receivedAt),
  )?.code;
}

// The frames are not allowed geolocation, so Search opens on the profile's city and its listings.
function renderPhone({ label, email }, port, inbox) {
  const url = `http://${location.hostname}:${port}`;
  const code = findRecentCode(inbox, email);
  return html`
    <figure class="phone" aria-label="${label}’s phone">
      <figcaption>
        <strong>${label}</strong>
        ${code && renderCopyButton(code, 'accent')} ${renderCopyButton(email)}
      </figcaption>
      <div class="bezel"><iframe title="${label}’s app" src=${url}></iframe></div>
    </figure>
  `;
}

export function renderPhones({ inbox }) {
  if (config.framePorts.length === 0) {
    return html`
      <section class="empty">
        <h2>The app is on your phone</h2>
        <p>Open this address in Expo Go. Sign-in codes arrive in the inbox here.</p>
        ${renderCopyButton(config.appUrl)}
      </section>
    `;
  }
  return html`
    <div class="phones">
      ${config.framePorts.map((port, index) => renderPhone(PHONES[index], port, inbox))}
    </div>
  `;
}
