import { html } from 'lit-html';
import { submitAction } from '../api.js';
import { formatCount, formatTime, renderRow } from '../parts.js';

const CLOCK_PATH = '/api/clock';
const MS_PER_HOUR = 3_600_000;
const JUMPS = [
  { hours: 1, effect: 'Unread messages are e-mailed' },
  { hours: 24, effect: 'A new rental’s payout is sent' },
  { hours: 2 * 24, effect: 'Unanswered requests expire' },
  { hours: 15 * 24, effect: 'Review windows close' },
  { hours: 30 * 24, effect: 'Rentals renew or complete' },
];

function formatHours(totalHours) {
  const counts = { day: Math.floor(totalHours / 24), hour: totalHours % 24 };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit))
    .join(' and ');
}

function describeOffset({ clock, pendingPath }) {
  if (pendingPath === CLOCK_PATH) return 'Running everything that falls due…';
  const offsetHours = Math.round(clock.offsetMs / MS_PER_HOUR);
  return offsetHours > 0
    ? `${formatHours(offsetHours)} ahead of real time. It can’t go back.`
    : 'The server is on real time. Once moved, it can’t go back.';
}

function renderJump({ hours, effect }, { pendingPath }) {
  const label = formatHours(hours);
  const advanceClock = () =>
    submitAction(CLOCK_PATH, { advanceHours: hours }, () => `Moved ${label} ahead`);
  return renderRow({
    title: effect,
    control: html`<button class="button jump" ?disabled=${pendingPath} @click=${advanceClock}>
      Add ${label}
    </button>`,
  });
}

export function renderClockPanel(state) {
  if (!state.clock) return undefined;
  return html`
    <h2 class="time">${formatTime(state.clock.now, { dateStyle: 'full', timeStyle: 'short' })}</h2>
    <p>${describeOffset(state)}</p>
    <ul>
      ${JUMPS.map((jump) => renderJump(jump, state))}
    </ul>
  `;
}
