import { CLAIM_WINDOW_DAYS } from '../claim-rules.js';
import { PLAN_EXCLUSIONS } from './shared-text.js';

export const PROTECTION_PLANS = {
  slug: 'protection-plans',
  icon: 'umbrella-outline',
  title: 'Protection plans',
  headline: 'Protect what you store',
  summary: 'If your things are stolen or damaged in the space, a plan pays to put it right.',
  sections: [
    {
      heading: 'Choose when you request',
      paragraphs: [
        'Pick a plan that covers what your items are worth. It’s billed with your rent, and it can’t be added later.',
      ],
      showsPlans: true,
    },
    {
      heading: 'What a plan covers',
      points: [
        {
          icon: 'lock-open-outline',
          title: 'Theft and vandalism',
          detail: 'While your items are in the space.',
        },
        {
          icon: 'thunderstorm-outline',
          title: 'Fire, water and weather',
          detail: 'Such as a burst pipe, a roof leak or a storm.',
        },
        {
          icon: 'cash-outline',
          title: 'No deductible',
          detail: 'We pay the repair cost or the current value, whichever is lower.',
        },
      ],
    },
    {
      heading: 'How to claim',
      steps: [
        {
          title: 'Photograph your items',
          detail: 'Add them to the move-in record, so that their condition is on file.',
        },
        {
          title: 'File from the rental',
          detail: `Add photos and an amount, up to ${CLAIM_WINDOW_DAYS} days after the last day.`,
        },
        {
          title: 'Get paid',
          detail:
            'A person reviews it. We send what we approve to your bank, once you’ve set up payouts.',
        },
      ],
    },
    {
      heading: 'What it doesn’t cover',
      bullets: PLAN_EXCLUSIONS,
      footnote:
        'Coverage is for all claims on one booking together. A plan is optional. It is not insurance and doesn’t replace yours.',
    },
  ],
  relatedSlugs: ['host-guarantee', 'terms'],
};
