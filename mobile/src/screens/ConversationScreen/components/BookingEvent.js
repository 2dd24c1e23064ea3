import { BOOKING_EVENT_TITLES } from '@stowhood/domain/messages';
import { formatClockTime } from '@stowhood/domain/relative-times';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../theme/tokens';

const ICON_BY_STATUS = {
  requested: { icon: 'calendar', tone: 'accent' },
  approved: { icon: 'checkmark', tone: 'accent' },
  active: { icon: 'key', tone: 'good' },
  ending: { icon: 'exit', tone: 'caution' },
  completed: { icon: 'flag', tone: 'accent' },
  declined: { icon: 'close', tone: 'bad' },
  cancelled: { icon: 'close', tone: 'bad' },
  expired: { icon: 'time', tone: 'caution' },
};

export function BookingEvent({ message: { bookingStatus, body, sentAt } }) {
  return (
    <View accessible style={styles.event}>
      <View style={styles.heading}>
        <IconDisc {...ICON_BY_STATUS[bookingStatus]} size={26} />
        <Text variant="smallLabel">{BOOKING_EVENT_TITLES[bookingStatus]}</Text>
        <Text variant="caption" tone="quiet">
          {formatClockTime(sentAt)}
        </Text>
      </View>
      {body !== '' && (
        <Text variant="small" tone="quiet" align="center">
          {body}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  event: {
    gap: SPACING.xs,
    marginTop: SPACING.lg,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
