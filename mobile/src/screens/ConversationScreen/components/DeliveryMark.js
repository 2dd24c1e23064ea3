import { formatClockTime } from '@stowhood/domain/relative-times';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { discardEntry, useOutboxFiles } from '../../../outbox/outboxPhotos';
import { retryEntry } from '../../../outbox/outboxStore';
import { SPACING } from '../../../theme/tokens';

const MARK_BY_STATE = {
  sending: { label: 'Sending…', icon: 'time-outline', tone: 'quiet' },
  sent: { label: 'Sent', icon: 'checkmark', tone: 'quiet' },
  read: { label: 'Read', icon: 'checkmark-done', tone: 'accent' },
};

/** The line under a group of bubbles. Only the user's own have a `deliveryState`. */
export function DeliveryMark({ sentAt, deliveryState }) {
  const mark = MARK_BY_STATE[deliveryState];
  return (
    <View accessible style={styles.line}>
      <Text variant="caption" tone="quiet">
        {formatClockTime(sentAt)}
      </Text>
      {mark && (
        <>
          <Icon name={mark.icon} tone={mark.tone} size={14} />
          <Text variant="caption" tone={mark.tone}>
            {mark.label}
          </Text>
        </>
      )}
    </View>
  );
}

export function SendFailure({ entry }) {
  const files = useOutboxFiles();
  return (
    <>
      <View accessible role="alert" style={styles.line}>
        <Icon name="alert-circle" tone="bad" size={14} />
        <Text variant="caption" tone="bad" style={styles.reason}>
          Not sent. {entry.failureReason}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label="Delete"
          icon="trash-outline"
          variant="quiet"
          size="small"
          onPress={() => discardEntry(files, entry)}
        />
        <Button
          label="Retry"
          icon="refresh"
          variant="quiet"
          size="small"
          onPress={() => retryEntry(entry.clientId)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  reason: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: SPACING.xs },
});
