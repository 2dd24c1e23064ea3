import { CLAIM_WINDOW_DAYS } from '../claim-rules.js';
import { GUARANTEE_AMOUNT, GUARANTEE_EXCLUSIONS } from './shared-text.js';

export const HOST_GUARANTEE = {
  slug: 'host-guarantee',
  icon: 'shield-checkmark-outline',
  title: 'Host guarantee',
  headline: `You’re covered up to ${GUARANTEE_AMOUNT}`,
  summary: 'Every booking comes with it. It’s free, and there’s nothing to sign up for.',
  sections: [
    {
      heading: 'What it covers',
      points: [
        {
          icon: 'home-outline',
          title: 'Damage to your property',
          detail: 'Caused by a renter or by what they store.',
        },
        {
          icon: 'calendar-outline',
          title: 'Unpaid days',
          detail: 'If a renter stops paying, claim the rent up to their move-out date.',
        },
        {
          icon: 'cube-outline',
          title: 'Items left behind',
          detail: 'The cost of having abandoned items lawfully removed.',
        },
      ],
    },
    {
      heading: 'Your payouts are guaranteed too',
      paragraphs: [
        'Once a renter’s payment goes through, your full price is sent the day after that period starts. If the renter later disputes the charge, the loss is ours. You give up a payout only by cancelling before the start date.',
      ],
    },
    {
      heading: 'How to claim',
      steps: [
        {
          title: 'Record the hand-over',
          detail: 'Add photos at move-in and move-out. They’re attached to any claim.',
        },
        {
          title: 'File from the rental',
          detail: `Say what happened and what it costs, up to ${CLAIM_WINDOW_DAYS} days after the last day.`,
        },
        {
          title: 'Get a decision',
          detail:
            'A person reviews it and gives a reason. What we approve goes to your payout account.',
        },
      ],
    },
    {
      heading: 'What it doesn’t cover',
      bullets: GUARANTEE_EXCLUSIONS,
      footnote:
        'The limit is for all claims on one booking together. The guarantee is not insurance and doesn’t replace yours.',
    },
  ],
  relatedSlugs: ['protection-plans', 'terms'],
};
