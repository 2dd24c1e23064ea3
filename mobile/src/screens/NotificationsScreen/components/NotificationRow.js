import { formatListTime } from '@stowhood/domain/relative-times';
import { View } from 'react-native';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { TopicIcon } from '../../../components/notifications/TopicIcon';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

export function NotificationRow({ notification, onPress }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { topic, title, body, createdAt, readAt } = notification;
  const time = formatListTime(createdAt);
  return (
    <Card
      aria-label={`${readAt ? '' : 'Unread. '}${title}. ${body} ${time}`}
      onPress={onPress}
      style={styles.row}
    >
      {!isNarrow && <TopicIcon topic={topic} />}
      <View style={styles.copy}>
        <View style={styles.heading}>
          <Text variant={readAt ? 'label' : 'heading'} style={styles.title}>
            {title}
          </Text>
          {!readAt && <View style={styles.unreadDot} />}
        </View>
        <Text variant="small" tone={readAt ? 'quiet' : 'default'}>
          {body}
        </Text>
        <Text variant="caption" tone={readAt ? 'quiet' : 'accent'} style={styles.time}>
          {time}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row' },
  copy: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  time: { marginTop: spacing.xs },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
