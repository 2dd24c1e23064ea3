import { html } from 'lit-html';
import { loadResource, submitAction } from '../api.js';
import { formatCount, renderRow } from '../parts.js';

const IMAGE_LABELS = { front: 'Front', back: 'Back', photo_page: 'Photo page', selfie: 'Selfie' };

export function loadSpecimens() {
  return loadResource('specimens', '/api/specimens');
}

async function approveChecks() {
  await submitAction(
    '/api/staff/identity-checks/approve',
    {},
    ({ approvedCount }) => `Approved ${formatCount(approvedCount, 'identity check')}`,
  );
  // The next member needs new document numbers, or the check is flagged as a duplicate.
  await loadSpecimens();
}

function renderSpecimen({ label, images }) {
  const links = images.map(
    ({ kind, url }) => html`
      <a class="button" href=${url} download aria-label="${label}: ${IMAGE_LABELS[kind]}"
        >${IMAGE_LABELS[kind]}</a
      >
    `,
  );
  return renderRow({ title: label, control: links });
}

export function renderIdentityPanel({ identityChecks, pendingPath, specimens }) {
  const waitingCount = identityChecks?.waitingCount ?? 0;
  return html`
    <h2>Specimen IDs</h2>
    <p>Download a set, upload it in the app’s ID check, then close the pop-up.</p>
    <ul>
      ${specimens?.items.map(renderSpecimen)}
    </ul>
    <div class="row callout">
      <div><strong>${formatCount(waitingCount, 'check')} waiting</strong></div>
      <button
        class="button primary"
        ?disabled=${pendingPath || waitingCount === 0}
        @click=${approveChecks}
      >
        Approve waiting identity checks
      </button>
    </div>
  `;
}
