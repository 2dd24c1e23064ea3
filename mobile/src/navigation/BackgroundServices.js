import { useEffect, useState } from 'react';
import { LiveUpdates } from '../live/LiveUpdates';
import { NoticeListener } from '../live/NoticeListener';
import { OutboxSender } from '../outbox/OutboxSender';
import { PendingLinkOpener } from './PendingLinkOpener';
import { TermsPrompt } from './TermsPrompt';

/** Components that stay mounted, inside the navigator, for as long as a user is signed in. */
export function BackgroundServices() {
  // A navigation dispatched during the navigator's first commit is lost.
  const [isNavigatorMounted, setIsNavigatorMounted] = useState(false);
  useEffect(() => setIsNavigatorMounted(true), []);
  if (!isNavigatorMounted) return null;

  return (
    <>
      <LiveUpdates />
      <NoticeListener />
      <OutboxSender />
      <PendingLinkOpener />
      <TermsPrompt />
    </>
  );
}
