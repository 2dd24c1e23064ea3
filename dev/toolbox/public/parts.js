import { html } from 'lit-html';
import { showToast } from './toast.js';

// The clipboard API is missing over plain HTTP on the local network, and a browser may refuse it.
async function copyText(text, button) {
  try {
    await navigator.clipboard.writeText(text);
    showToast(`Copied ${text}`);
  } catch {
    getSelection().selectAllChildren(button);
    showToast('Selected. Copy it with your keyboard or menu.');
  }
}

/** `tone` "accent" is for a one-time code. */
export function renderCopyButton(text, tone = '') {
  return html`
    <button
      class="copy ${tone}"
      aria-label="Copy ${text}"
      @click=${({ currentTarget }) => copyText(text, currentTarget)}
    >
      ${text}
      <svg viewBox="0 0 16 16" aria-hidden="true">
        <rect x="5.5" y="5.5" width="8.5" height="8.5" rx="2" />
        <path d="M10.5 3.2A2 2 0 0 0 8.7 2H4a2 2 0 0 0-2 2v4.7a2 2 0 0 0 1.2 1.8" />
      </svg>
    </button>
  `;
}

export function renderRow({ title, detail, control }) {
  return html`
    <li class="row">
      <div><strong>${title}</strong><small>${detail}</small></div>
      ${control}
    </li>
  `;
}

export function formatTime(time, options) {
  return new Date(time).toLocaleString('en-US', options);
}

export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
