import { DELETED_MEMBER_NAME } from '@stowhood/domain/account';
import { formatPrice } from '@stowhood/domain/money';

function formatOwnedCount(count, noun) {
  return count === 1 ? `Your ${noun}` : `Your ${count} ${noun}s`;
}

/** IconList items for what a deletion removes. */
export function listErasedData({ listingCount, openRequestCount }) {
  return [
    {
      icon: 'person-outline',
      title: 'Your profile',
      detail: 'Name, photo, rating, contact details and ID photos.',
    },
    listingCount > 0 && {
      icon: 'home-outline',
      title: formatOwnedCount(listingCount, 'listing'),
      detail: 'Taken out of search, with every photo.',
    },
    openRequestCount > 0 && {
      icon: 'hourglass-outline',
      title: formatOwnedCount(openRequestCount, 'open request'),
      detail: 'Cancelled at no cost. We tell the other side.',
    },
    {
      icon: 'card-outline',
      title: 'What you saved',
      detail: 'Cards, saved spaces, notifications and settings.',
    },
  ].filter(Boolean);
}

/** IconList items for what outlives the account. */
export function listRetainedData({ owedCents, openClaimCount }, user) {
  return [
    owedCents > 0 && {
      icon: 'wallet-outline',
      title: `The ${formatPrice(owedCents)} we owe you`,
      detail: 'Still sent to your payout account, which you can’t change afterwards.',
    },
    openClaimCount > 0 && {
      icon: 'shield-checkmark-outline',
      title: formatOwnedCount(openClaimCount, 'open claim'),
      detail: 'Still decided, but you can’t answer our questions or see the result.',
    },
    {
      icon: 'receipt-outline',
      title: 'Rentals, messages and reviews',
      detail: `Others keep their history with you, under “${DELETED_MEMBER_NAME}”.`,
    },
    {
      icon: 'images-outline',
      title: 'Item, hand-over and claim photos',
      detail: 'Only until no claim is open or possible.',
    },
    user.status === 'suspended' && {
      icon: 'ban-outline',
      title: 'Your suspension',
      detail: 'Your phone number and ID can’t be used to join again.',
    },
  ].filter(Boolean);
}

/** The explanation of `preview.payoutProblem`, and the label of the action that solves it. */
export function describePayoutProblem({ payoutProblem, owedCents }) {
  if (payoutProblem === 'transfer_refused') {
    return {
      title: 'Let’s get you paid first',
      message: `We owe you ${formatPrice(owedCents)}, and your bank refused a payout. Change your payout account, and come back once the money is sent.`,
      actionLabel: 'Check payout account',
    };
  }
  const problem =
    owedCents > 0
      ? `We owe you ${formatPrice(owedCents)} and have nowhere to send it.`
      : 'If your claim is approved, we’ll have nowhere to send the money.';
  return {
    title: 'Set up payouts first',
    message: `${problem} Add a bank account, then come back.`,
    actionLabel: 'Add a bank account',
  };
}
