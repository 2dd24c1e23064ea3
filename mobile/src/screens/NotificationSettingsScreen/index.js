import { UNREAD_MAIL_DELAY_MINUTES } from '@stowhood/domain/messages';
import { selectDeliveryChannel } from '@stowhood/domain/notifications';
import { formatPhone } from '@stowhood/domain/phone-numbers';
import { useCurrentUser } from '../../api/me';
import {
  useNotificationPreferences,
  useUpdateNotificationPreference,
} from '../../api/notifications';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { TOPIC_PRESENTATION } from '../../components/notifications/topics';
import { ListGroup } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';

function describeDelivery({ email, phone }) {
  if (!email) {
    return {
      channel: 'sms',
      title: 'Text messages',
      description: `Sent to ${formatPhone(phone)}.`,
    };
  }
  return {
    channel: 'email',
    title: 'E-mail',
    description: `Sent to ${email}. Messages are mailed only if they stay unread for ${UNREAD_MAIL_DELAY_MINUTES} minutes.`,
  };
}

function ChannelSwitches({ channel, title, description, preferences }) {
  const updatePreference = useUpdateNotificationPreference();
  return (
    <ListGroup title={title} description={description}>
      {preferences.map(({ topic, ...isEnabledByChannel }) => (
        <SwitchRow
          key={topic}
          icon={`${TOPIC_PRESENTATION[topic].icon}-outline`}
          title={TOPIC_PRESENTATION[topic].title}
          subtitle={TOPIC_PRESENTATION[topic].summary}
          value={isEnabledByChannel[channel]}
          onChange={(isEnabled) => updatePreference.mutate({ topic, channel, isEnabled })}
        />
      ))}
    </ListGroup>
  );
}

export function NotificationSettingsScreen() {
  const user = useCurrentUser();
  const query = useNotificationPreferences();

  return (
    <Screen title="Notification settings">
      <QueryState query={query}>
        {({ items }) => (
          <>
            <ChannelSwitches
              {...describeDelivery(user)}
              preferences={items.filter(({ topic }) => selectDeliveryChannel(user, topic))}
            />
            <ChannelSwitches
              channel="banner"
              title="Banners"
              description="Shown at the top of the screen while you use Stowhood."
              preferences={items}
            />
            <Notice
              icon="lock-closed"
              message="Notices about your account and its security are always on."
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
