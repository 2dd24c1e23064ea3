import { Notice } from '../ui/Notice';

/** For a `claim` that awaits an answer, whose last message is therefore the question. */
export function OpenQuestionNotice({ claim }) {
  return (
    <Notice
      tone="caution"
      icon="chatbubble-ellipses"
      title="Stowhood support asks"
      message={claim.messages.at(-1).text}
    />
  );
}
