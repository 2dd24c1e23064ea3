import { IconDisc } from '../ui/IconDisc';
import { TOPIC_PRESENTATION } from './topics';

export function TopicIcon({ topic }) {
  const { icon, tone } = TOPIC_PRESENTATION[topic] ?? TOPIC_PRESENTATION.account;
  return <IconDisc icon={icon} tone={tone} />;
}
