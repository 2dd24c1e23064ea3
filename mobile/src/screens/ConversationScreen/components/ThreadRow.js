import { formatRelativeDay } from '@stowhood/domain/relative-times';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { BookingEvent } from './BookingEvent';
import { ChatMessage } from './ChatMessage';

function LabeledDivider({ label, isHighlighted }) {
  const styles = useStyles();
  const lineStyle = [styles.line, isHighlighted && styles.highlightedLine];
  return (
    <View style={styles.divider}>
      <View style={lineStyle} />
      <Text variant="captionLabel" tone={isHighlighted ? 'accent' : 'quiet'}>
        {label}
      </Text>
      <View style={lineStyle} />
    </View>
  );
}

export const ThreadRow = memo(function ThreadRow({ startsDay, isFirstUnread, ...messageProps }) {
  const { message } = messageProps;
  const dividerLabel = [startsDay && formatRelativeDay(message.sentAt), isFirstUnread && 'New']
    .filter(Boolean)
    .join(' · ');

  // One wrapping view, because an inverted list reverses the order of a cell's children.
  return (
    <View>
      {dividerLabel !== '' && <LabeledDivider label={dividerLabel} isHighlighted={isFirstUnread} />}
      {message.bookingStatus ? (
        <BookingEvent message={message} />
      ) : (
        <ChatMessage {...messageProps} />
      )}
    </View>
  );
});

const useStyles = createStyleHook(({ colors, spacing }) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.lg },
  line: { flex: 1, height: 1, backgroundColor: colors.hairline },
  highlightedLine: { backgroundColor: colors.accent },
}));
