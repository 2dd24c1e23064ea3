import { html } from 'lit-html';
import { repeat } from 'lit-html/directives/repeat.js';
import { formatTime, renderCopyButton } from './parts.js';
import { updateState } from './state.js';

const CHANNEL_LABELS = { mail: 'Mail', sms: 'SMS' };

function openMessage(message) {
  updateState({ openedMessage: message });
  document.querySelector('dialog').showModal();
}

function renderMessageRow(message) {
  const { channel, code, receivedAt, subject, text, to } = message;
  return html`
    <li class="row">
      <span class="badge ${channel}">${CHANNEL_LABELS[channel]}</span>
      <button class="message" @click=${() => openMessage(message)}>
        <strong>${subject ?? text}</strong>
        <small>${to} · ${formatTime(receivedAt, { timeStyle: 'short' })}</small>
      </button>
      ${code && renderCopyButton(code, 'accent')}
    </li>
  `;
}

function renderMessageDialog({ channel, id, subject, text, to }) {
  const body =
    channel === 'mail'
      ? html`<iframe title="Mail preview" src="/api/inbox/${id}/html"></iframe>`
      : html`<p class="bubble" .textContent=${text}></p>`;
  return html`
    <dialog
      aria-labelledby="subject"
      closedby="any"
      @close=${() => updateState({ openedMessage: undefined })}
    >
      <form class="row" method="dialog">
        <div>
          <h2 id="subject">${subject ?? 'Text message'}</h2>
          <small>To ${to}</small>
        </div>
        <button class="button">Close</button>
      </form>
      ${body}
    </dialog>
  `;
}

function renderEmptyState(recipientFilter) {
  return html`
    <div class="empty">
      <h3>${recipientFilter ? 'Nothing for that recipient' : 'Nothing here yet'}</h3>
      <p>Every e-mail and text that Stowhood sends lands here, sign-in codes included.</p>
    </div>
  `;
}

export function renderInbox({ inbox, openedMessage, recipientFilter = '' }) {
  const messages = inbox?.items.filter(({ to }) => to.includes(recipientFilter)) ?? [];
  const applyFilter = ({ target }) =>
    updateState({ recipientFilter: target.value.trim().toLowerCase() });
  return html`
    <section class="card inbox" aria-label="Inbox">
      <div class="row">
        <h2>Inbox</h2>
        <input
          type="search"
          placeholder="Filter by recipient"
          aria-label="Filter by recipient"
          @input=${applyFilter}
        />
      </div>
      ${
        messages.length === 0
          ? renderEmptyState(recipientFilter)
          : html`<ul class="panel">
              ${repeat(messages, ({ id }) => id, renderMessageRow)}
            </ul>`
      }
    </section>
    ${openedMessage && renderMessageDialog(openedMessage)}
  `;
}
