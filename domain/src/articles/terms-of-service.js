import {
  MAX_START_DAYS_AHEAD,
  MOVE_OUT_DAYS,
  PERIOD_DAYS,
  RENEWAL_NOTICE_DAYS,
  RENEWAL_RETRY_DAYS,
  REQUEST_TTL_HOURS,
} from '../booking-rules.js';
import { CLAIM_WINDOW_DAYS } from '../claim-rules.js';
import { MINIMUM_AGE } from '../identity.js';
import { RENTER_FEE_PERCENT } from '../pricing.js';
import { PROHIBITED_ITEMS } from '../prohibited-items.js';
import { REVIEW_WINDOW_DAYS } from '../review-rules.js';
import {
  GUARANTEE_AMOUNT,
  GUARANTEE_EXCLUSIONS,
  LEGAL_EDITION,
  PLAN_EXCLUSIONS,
} from './shared-text.js';

const RETRY_DAYS = `${RENEWAL_RETRY_DAYS.slice(0, -1).join(', ')} and ${RENEWAL_RETRY_DAYS.at(-1)}`;

const OVERVIEW = {
  heading: 'In short',
  points: [
    {
      icon: 'finger-print-outline',
      title: 'Be who you say you are',
      detail: 'Hosts and renters both pass an ID and a phone check.',
    },
    {
      icon: 'card-outline',
      title: 'Pay only through Stowhood',
      detail: `A rental renews every ${PERIOD_DAYS} days until one of you ends it.`,
    },
    {
      icon: 'ban-outline',
      title: 'Store nothing dangerous',
      detail: 'Only what the host approved, and no one lives in a space.',
    },
  ],
};

const CLAUSES = [
  {
    heading: 'This agreement',
    paragraphs: [
      'These terms are a contract between you and Stowhood (“we”). You accept them, with the privacy policy, when you set up your profile. If you don’t agree, don’t use Stowhood.',
      'We run a marketplace. We don’t own, inspect or control any space, and we never take possession of stored items. A rental is an agreement between the host and the renter. It is a license to store items, not a lease of a home, and it gives no right to live there.',
    ],
  },
  {
    heading: 'Your account',
    bullets: [
      `You must be at least ${MINIMUM_AGE}, give true information, and keep only one account.`,
      'You must pass an ID check and a phone check before you request or publish a space. A badge means that we made that check. It is not a background check or an endorsement.',
      'Never share a sign-in code. You are responsible for what is done with your account, so tell support at once if someone else gets in.',
    ],
  },
  {
    heading: 'What hosts promise',
    bullets: [
      'You own the space or have the owner’s permission to rent it out, and doing so breaks no lease, mortgage, association rule, zoning rule or law.',
      'Your listing and photos are accurate, and you keep the space safe and as described.',
      'You choose your renters and what they may store, but never by race, color, religion, sex, gender identity, sexual orientation, national origin, disability or family status.',
      'You report and pay the taxes on what you earn.',
    ],
  },
  {
    heading: 'What renters promise',
    bullets: [
      'You own the items or have the owner’s permission to store them.',
      'You store only what your request describes, and you follow the host’s rules as they stood when you sent it.',
      'You don’t sublet the space, work in it, or use it as a mailing address.',
      'You pay for damage that you, your helpers or your items cause, and you leave the space empty and clean.',
    ],
  },
  {
    heading: 'Prohibited items',
    paragraphs: [
      'No host can allow any of the following. If you break this rule, we may suspend you without warning and tell the authorities, and you bear the cost of safe removal.',
    ],
    bullets: PROHIBITED_ITEMS.map(({ label }) => label),
  },
  {
    heading: 'Requests and access',
    paragraphs: [
      `A rental can start up to ${MAX_START_DAYS_AHEAD} days ahead. The host has ${REQUEST_TTL_HOURS} hours to answer a request, after which it expires. If approval comes after the start date, the rental starts on the day of approval. Dates follow the time zone of the space.`,
      'The renter sees the exact address after approval, and may enter only at the times and in the way that the listing states. Don’t share an address, key or code, and return keys when you move out.',
      'The host must give that access until the rental’s last day, and may not open, use or move stored items, except in an emergency or where the law requires it.',
    ],
  },
  {
    heading: 'Payments and renewal',
    paragraphs: [
      `The renter pays the host’s price, a ${RENTER_FEE_PERCENT}% service fee, and the cost of any protection plan. These amounts are fixed when the request is sent.`,
      `We charge the first ${PERIOD_DAYS} days when the host approves. If that charge fails, the booking is cancelled. You authorize us to charge your default card again every ${PERIOD_DAYS} days from the start date until the rental is ended. We remind you ${RENEWAL_NOTICE_DAYS} days before each renewal.`,
      'Hosts pay no fee. We collect rent on the host’s behalf and send the full price the day after each paid period starts. A renter’s later chargeback never reduces that payout.',
    ],
  },
  {
    heading: 'No payment outside Stowhood',
    paragraphs: [
      'Don’t offer, ask for or accept payment outside Stowhood for a space that you found here. That includes cash, deposits and payment apps. Such a rental has no guarantee and no protection plan, and we may suspend both accounts.',
    ],
  },
  {
    heading: 'Cancelling and ending',
    bullets: [
      'A renter can withdraw a request at no cost until it is approved.',
      'Before the start date, the host can cancel a booking, for instance because the renter asks. The renter is refunded in full and the host gives up that payout.',
      'Either side can end a rental at any time. It then runs to the end of the period already paid for and doesn’t renew. Unused days are not refunded.',
    ],
  },
  {
    heading: 'Non-payment and abandoned goods',
    paragraphs: [
      `If a renewal fails, we try again ${RETRY_DAYS} days after it was due, and the renter can pay sooner with another card. If the last try fails, or either side ends the rental while it is unpaid, the renter has ${MOVE_OUT_DAYS} days to move out and still owes rent for the unpaid days.`,
      'Items left after the last day may be treated as abandoned. The host must first write to the renter in the app and tell support. The host may then tow, sell or dispose of them only as state and local law allows, with every notice and waiting period that it requires. The renter bears the cost.',
    ],
  },
  {
    heading: 'Host guarantee',
    paragraphs: [
      `We reimburse a host, up to ${GUARANTEE_AMOUNT} in total per booking, for property damage caused by the renter or their items, for the cost of removing abandoned items, and for unpaid days. The guarantee does not cover:`,
    ],
    bullets: GUARANTEE_EXCLUSIONS,
  },
  {
    heading: 'Protection plans',
    paragraphs: [
      'A renter can choose a plan when sending a request, and not later. It pays for items that are stolen from the space or damaged in it by fire, water, weather or vandalism: the repair cost or the current value, whichever is lower, up to the plan’s coverage in total per booking. Without a plan, you store at your own risk. A plan does not cover:',
    ],
    bullets: PLAN_EXCLUSIONS,
  },
  {
    heading: 'Claims',
    paragraphs: [
      `File a claim in the app between the rental’s start date and ${CLAIM_WINDOW_DAYS} days after its last day. Our staff weigh your evidence, the hand-over records and the conversation. They approve the claim in full or in part, or deny it, and give the reason. We pay approved claims to your payout account.`,
      'We may recover what we pay from whoever caused the loss. A false or inflated claim leads to suspension. The guarantee and the plans are promises under this contract. They are not insurance, and they don’t replace yours.',
    ],
  },
  {
    heading: 'Conduct and content',
    paragraphs: [
      'Don’t harass, threaten or deceive anyone, send spam, collect other members’ data, or interfere with the service. You keep the rights to what you post, and you allow us to store it and show it in order to run Stowhood.',
      `Each side can write one honest review within ${REVIEW_WINDOW_DAYS} days of a completed rental. It stays hidden until both are in or that time is over. Don’t buy, trade or threaten reviews.`,
    ],
  },
  {
    heading: 'Suspension and deletion',
    paragraphs: [
      'We may take down a listing or suspend an account that breaks these terms or puts others at risk. We tell you why, and you can appeal by writing to support.',
      'While suspended, you can read your past data, end rentals and file claims, but you can’t message, react, request, approve or publish. Your listings leave search and your open requests are cancelled. Running rentals go on billing and paying out. You may not open another account.',
      'You can delete your account whenever no rental is under way. Deleting it cancels nothing that you owe or are owed, so you first need a working payout account if we owe you money or your claim is open.',
    ],
  },
  {
    heading: 'Our liability',
    paragraphs: [
      'Stowhood is provided as is, without warranties of any kind. As far as the law allows, we are not liable for what members do, for the condition of a space, or for indirect or consequential loss.',
      'Apart from payouts and approved claims, our total liability to you is limited to the greater of $100 and the service fees that you paid in the 12 months before the event. You agree to cover our losses from others’ claims that arise from your breach of these terms.',
    ],
  },
  {
    heading: 'Disputes and changes',
    paragraphs: [
      'Write to support first, and we will try to settle the matter. A dispute about a rental is governed by the law of the state where the space is, and goes to that state’s courts. If one part of these terms can’t be enforced, the rest still applies. Nothing here takes away a right that the law says you can’t give up.',
      'When we change these terms, we ask you to accept the new version before you next message, request, approve or publish. Without accepting, you can still read, withdraw a request, end a rental, file a claim and delete your account.',
    ],
  },
];

export const TERMS_OF_SERVICE = {
  slug: 'terms',
  icon: 'document-text-outline',
  title: 'Terms of service',
  headline: 'The rules we all store by',
  summary:
    'Neighbors trust each other with their homes and belongings here, so these rules are strict.',
  edition: LEGAL_EDITION,
  sections: [
    OVERVIEW,
    ...CLAUSES.map((clause, index) => ({ ...clause, heading: `${index + 1}. ${clause.heading}` })),
  ],
  relatedSlugs: ['privacy'],
};
