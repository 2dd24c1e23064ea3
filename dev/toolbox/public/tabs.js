import { html } from 'lit-html';
import { keyed } from 'lit-html/directives/keyed.js';
import { renderAccountsPanel } from './panels/accounts.js';
import { renderClockPanel } from './panels/clock.js';
import { renderIdentityPanel } from './panels/identity.js';
import { renderPaymentsPanel } from './panels/payments.js';
import { renderTourPanel } from './panels/tour.js';
import { updateState } from './state.js';

const PANEL_RENDERERS = {
  Tour: renderTourPanel,
  Accounts: renderAccountsPanel,
  Identity: renderIdentityPanel,
  Payments: renderPaymentsPanel,
  Clock: renderClockPanel,
};

function renderTab(tabName, isSelected) {
  return html`
    <label>
      <input
        type="radio"
        name="tab"
        .checked=${isSelected}
        @change=${() => updateState({ tabName })}
      />
      ${tabName}
    </label>
  `;
}

export function renderTabs(state) {
  const { tabName } = state;
  const panel = html`
    <section class="panel" aria-label=${tabName} tabindex="0">
      ${PANEL_RENDERERS[tabName](state)}
    </section>
  `;
  return html`
    <div class="card tabs">
      <div class="segments" role="radiogroup" aria-label="Tools">
        ${Object.keys(PANEL_RENDERERS).map((name) => renderTab(name, name === tabName))}
      </div>
      ${keyed(tabName, panel)}
    </div>
  `;
}
