import { MOVE_OUT_DAYS, PERIOD_DAYS, RENEWAL_RETRY_DAYS } from '@stowhood/domain/booking-rules';
import { CLAIM_WINDOW_DAYS } from '@stowhood/domain/claim-rules';

export const COMMON_QUESTIONS = [
  {
    question: 'When am I charged?',
    answer: `When the host approves your request, and then every ${PERIOD_DAYS} days from the start date. A request that is declined or expires costs nothing.`,
  },
  {
    question: 'How do I end a rental?',
    answer:
      'Open it in Rentals and choose End rental. It runs to the end of the paid period. For a full refund, ask the host to cancel before the start date.',
  },
  {
    question: 'What if my payment fails?',
    answer: `We try again over ${RENEWAL_RETRY_DAYS.at(-1)} days, and you can change your card and pay at once. If it stays unpaid, you have ${MOVE_OUT_DAYS} days to move out.`,
  },
  {
    question: 'When do hosts get paid?',
    answer:
      'We send the full price to your payout account the day after each paid period starts. Earnings shows every payout.',
  },
  {
    question: 'What if something is damaged?',
    answer: `Take photos, open the rental and file a claim, up to ${CLAIM_WINDOW_DAYS} days after its last day. Hosts claim under the guarantee, and renters under their protection plan.`,
  },
  {
    question: 'Can I pay in cash?',
    answer:
      'No. Paying outside Stowhood breaks the terms and leaves both of you uncovered. If someone asks, report them from their profile.',
  },
];
