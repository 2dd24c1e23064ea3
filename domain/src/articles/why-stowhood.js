import { PERIOD_DAYS } from '../booking-rules.js';
import { formatPrice } from '../money.js';
import { RENTER_FEE_PERCENT } from '../pricing.js';
import { SELF_STORAGE_RATES } from '../storage-comparison.js';
import { formatArea } from '../typed-numbers.js';
import { GUARANTEE_AMOUNT } from './shared-text.js';

const RATE_ROWS = SELF_STORAGE_RATES.units.map(({ areaSqFt, monthlyCents }) => [
  formatArea(areaSqFt),
  `about ${formatPrice(Math.round(monthlyCents / 100) * 100)}`,
]);

export const WHY_STOWHOOD = {
  slug: 'why-stowhood',
  icon: 'sparkles-outline',
  title: 'Why Stowhood',
  headline: 'Cheaper and safer than self-storage',
  summary: 'The space you need is already built, and it belongs to someone down the street.',
  sections: [
    {
      heading: 'Why it costs less',
      points: [
        {
          icon: 'home-outline',
          title: 'No facility to pay for',
          detail: 'Hosts rent out room they already have, and we charge them nothing.',
        },
        {
          icon: 'pricetag-outline',
          title: `One ${RENTER_FEE_PERCENT}% fee, shown up front`,
          detail: 'No deposit, no setup fee, and no plan that you must buy.',
        },
        {
          icon: 'lock-closed-outline',
          title: 'Your price never rises',
          detail: `It’s fixed for the whole rental. Pay every ${PERIOD_DAYS} days, and end when you like.`,
        },
      ],
    },
    {
      heading: 'Check it for yourself',
      paragraphs: [
        'Hosts set their own prices. We compare enclosed spaces, fee included, with these averages, and show a saving only where there is one.',
      ],
      table: { columns: ['Self-storage unit', 'Per month'], rows: RATE_ROWS },
      footnote: `US averages for ${SELF_STORAGE_RATES.year}, as reported by ${SELF_STORAGE_RATES.source}. Prices near you will differ.`,
    },
    {
      heading: 'Why it’s safer',
      points: [
        {
          icon: 'finger-print-outline',
          title: 'No one is anonymous',
          detail: 'Our staff check the ID of every host and every renter.',
        },
        {
          icon: 'location-outline',
          title: 'No public address',
          detail: 'Only approved renters learn where your things are.',
        },
        {
          icon: 'camera-outline',
          title: 'Everything is on record',
          detail: 'Hand-over photos can’t be edited, and reviews come only from real rentals.',
        },
        {
          icon: 'shield-checkmark-outline',
          title: 'Both sides can be covered',
          detail: `Renters can add a protection plan, and hosts have a guarantee of up to ${GUARANTEE_AMOUNT}.`,
        },
      ],
    },
  ],
  relatedSlugs: ['protection-plans', 'host-guarantee'],
};
