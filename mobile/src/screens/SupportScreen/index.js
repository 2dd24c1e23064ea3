import { useSupportContact } from '../../api/account';
import { ArticleRow } from '../../components/account/ArticleRow';
import { SuspensionNotice } from '../../components/account/SuspensionNotice';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { SkeletonList } from '../../components/ui/Skeleton';
import { ContactCard } from './components/ContactCard';
import { QuestionRow } from './components/QuestionRow';
import { COMMON_QUESTIONS } from './questions';

/** `route.params.bookingId` is the rental that the user needs help with, if they came from one. */
export function SupportScreen({ route }) {
  const contactQuery = useSupportContact();
  return (
    <Screen title="Help and support">
      <SuspensionNotice />
      <QueryState query={contactQuery} skeleton={<SkeletonList count={1} />}>
        {({ email }) => <ContactCard supportEmail={email} bookingId={route.params?.bookingId} />}
      </QueryState>
      <Notice tone="caution" message="If anyone is in danger, call 911 first." />
      <ListGroup title="Common questions">
        {COMMON_QUESTIONS.map((entry) => (
          <QuestionRow key={entry.question} {...entry} />
        ))}
      </ListGroup>
      <ListGroup title="Guides">
        <ArticleRow slug="protection-plans" />
        <ArticleRow slug="host-guarantee" />
        <ArticleRow slug="terms" />
      </ListGroup>
    </Screen>
  );
}
