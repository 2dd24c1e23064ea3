import { html, render } from 'lit-html';
import { pollResources } from './api.js';
import { renderInbox } from './inbox.js';
import { loadSpecimens } from './panels/identity.js';
import { renderPhones } from './phones.js';
import { config, subscribeToState } from './state.js';
import { renderTabs } from './tabs.js';

function renderHeader({ isConnected }) {
  return html`
    <header>
      <svg class="logo" viewBox="0 0 64 64" aria-hidden="true"><path d=${config.logoPath} /></svg>
      <h1>Stowhood <span>toolbox</span></h1>
      <nav aria-label="Other pages">
        <a class="button" href="${config.apiUrl}/console/" target="_blank">Staff console</a>
        <a class="button" href="${config.apiUrl}/docs" target="_blank">API docs</a>
      </nav>
    </header>
    <p class="banner" role="alert" ?hidden=${isConnected}>
      The server isn’t answering. Start it with <b>npm run dev</b>.
    </p>
  `;
}

function renderPage(state) {
  return html`
    <main>
      <div class="tools">${renderHeader(state)} ${renderTabs(state)} ${renderInbox(state)}</div>
      ${renderPhones(state)}
    </main>
    <div role="status">${state.toastText && html`<p class="toast">${state.toastText}</p>`}</div>
  `;
}

subscribeToState((state) => render(renderPage(state), document.body));
pollResources();
loadSpecimens();
