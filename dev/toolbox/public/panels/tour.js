import { html } from 'lit-html';

const TOUR_STEPS = [
  [
    'Sign in on both phones',
    'Use the e-mail address above each phone. Its code appears right beside it.',
  ],
  ['Find a space', 'As the renter, say what you’re storing and see what fits on the map.'],
  ['Request the host’s garage', 'The heart on the map leads to “Dry, secure garage near the 606”.'],
  ['Approve it as the host', 'The card is charged, and the renter gets the exact address.'],
  ['Skip ahead a month', 'Under Clock, add 30 days. The rent renews and the host is paid.'],
  ['Join as someone new', 'Any e-mail address works. Get verified with a specimen under Identity.'],
];

export function renderTourPanel() {
  return html`
    <h2>Stowhood in two minutes</h2>
    <ol class="tour">
      ${TOUR_STEPS.map(([title, detail]) => html`<li><strong>${title}</strong><small>${detail}</small></li>`)}
    </ol>
  `;
}
