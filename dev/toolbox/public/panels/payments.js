import { html } from 'lit-html';
import { submitAction } from '../api.js';
import { formatTime, renderCopyButton, renderRow } from '../parts.js';
import { config } from '../state.js';

const FAULTS = {
  none: { label: 'Healthy', effect: 'Every call is answered at once.' },
  slow: { label: 'Slow', effect: 'Every charge, refund and payout takes five seconds.' },
  server_error: {
    label: 'Down',
    effect: 'No money moves. Stowhood tries again every minute or so.',
  },
  lost_reply: {
    label: 'Loses replies',
    effect: 'Money moves, but Stowhood isn’t told. Its retries must not charge twice.',
  },
};
const CHARGE_STATUS_LABELS = {
  refused: 'Declined',
  refunded: 'Refunded',
  charged_back: 'Charged back',
};

function renderFaultButton(fault, { pendingPath, sandbox }) {
  const { label } = FAULTS[fault];
  const selectFault = () =>
    submitAction('/api/sandbox/fault', { fault }, () => `Gateway set to “${label}”`);
  return html`
    <button
      class="button"
      aria-pressed=${fault === sandbox.fault}
      ?disabled=${pendingPath}
      @click=${selectFault}
    >
      ${label}
    </button>
  `;
}

function renderCharge({ id, title, amount, status, createdAt }, { pendingPath }) {
  const chargeBack = () =>
    submitAction(
      '/api/sandbox/chargebacks',
      { chargeId: id },
      () => `Charged back ${amount}. The host keeps the payout.`,
    );
  const control =
    status === 'succeeded'
      ? html`<button class="button" ?disabled=${pendingPath} @click=${chargeBack}>
          Charge back
        </button>`
      : html`<span class="badge">${CHARGE_STATUS_LABELS[status]}</span>`;
  const detail = `${amount} · ${formatTime(createdAt, { dateStyle: 'medium' })}`;
  return renderRow({ title, detail, control });
}

function renderGatewayControls(state) {
  const { fault, charges } = state.sandbox;
  return html`
    <h2>Gateway</h2>
    <div class="buttons">${Object.keys(FAULTS).map((name) => renderFaultButton(name, state))}</div>
    <p>${FAULTS[fault].effect}</p>
    <h2>Latest charges</h2>
    <p ?hidden=${charges.length > 0}>A card is charged when a host approves a request.</p>
    <ul>
      ${charges.map((charge) => renderCharge(charge, state))}
    </ul>
  `;
}

export function renderPaymentsPanel(state) {
  return html`
    <h2>Test cards and bank accounts</h2>
    <ul>
      ${config.cards.map(({ label, number }) =>
        renderRow({ title: label, control: renderCopyButton(number.match(/\d{4}/g).join(' ')) }),
      )}
      ${config.bankAccounts.map(({ label, number }) =>
        renderRow({
          title: label,
          detail: `Routing number ${config.routingNumber}`,
          control: renderCopyButton(number),
        }),
      )}
    </ul>
    ${state.sandbox && renderGatewayControls(state)}
  `;
}
