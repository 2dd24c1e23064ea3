import { useNavigation } from '@react-navigation/native';
import {
  BOOKING_EVENT_TITLES,
  formatMessagePreview,
  truncatePreview,
} from '@stowhood/domain/messages';
import { formatListTime } from '@stowhood/domain/relative-times';
import { memo } from 'react';
import { View } from 'react-native';
import { BookingStatusBadge } from '../../../components/bookings/BookingStatusBadge';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { CountBadge } from '../../../components/ui/CountBadge';
import { Photo } from '../../../components/ui/Photo';
import { Text } from '../../../components/ui/Text';
import { useDraft } from '../../../outbox/draftStore';
import { useOutboxEntries } from '../../../outbox/outboxStore';
import { useStyles } from '../InboxScreen.styles';

/** What is still on the phone outranks the last stored message. */
function usePreview({ id, lastMessage, counterpart }) {
  const draft = useDraft(id).trim();
  const unsentEntry = useOutboxEntries(id).at(-1);

  if (unsentEntry?.failureReason) {
    return { prefix: 'Not sent: ', prefixTone: 'bad', text: formatMessagePreview(unsentEntry) };
  }
  if (unsentEntry) return { prefix: 'Sending: ', text: formatMessagePreview(unsentEntry) };
  if (draft) return { prefix: 'Draft: ', prefixTone: 'accent', text: truncatePreview(draft) };

  const isOwn = !lastMessage.isBookingEvent && lastMessage.senderId !== counterpart.id;
  return { prefix: isOwn ? 'You: ' : '', text: lastMessage.preview };
}

export const ConversationRow = memo(function ConversationRow({ conversation }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { prefix, prefixTone = 'quiet', text } = usePreview(conversation);
  const { id, counterpart, listing, booking, unreadCount, lastMessageAt } = conversation;
  const isUnread = unreadCount > 0;
  const time = formatListTime(lastMessageAt);
  const labelParts = [
    counterpart.displayName,
    isUnread && `${unreadCount} unread`,
    listing.title,
    booking && BOOKING_EVENT_TITLES[booking.status],
    prefix + text,
    time,
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.row}
    >
      <View style={styles.pictures}>
        <Photo photo={listing.coverPhoto} isThumbnail style={styles.listingPhoto} />
        <View style={styles.avatarRing}>
          <Avatar name={counterpart.displayName} photoUrl={counterpart.photoUrl} size={32} />
        </View>
      </View>
      <View style={styles.details}>
        <View style={styles.line}>
          <Text variant={isUnread ? 'heading' : 'label'} numberOfLines={1} style={styles.fill}>
            {counterpart.displayName}
          </Text>
          <Text variant="caption" tone={isUnread ? 'accent' : 'quiet'}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant={isUnread ? 'smallLabel' : 'small'}
            tone={isUnread ? 'default' : 'quiet'}
            numberOfLines={1}
            style={styles.fill}
          >
            <Text variant="small" tone={prefixTone}>
              {prefix}
            </Text>
            {text}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
        <View style={[styles.line, styles.listingLine]}>
          {booking && <BookingStatusBadge booking={booking} />}
          <Text variant="caption" tone="quiet" numberOfLines={1} style={styles.fill}>
            {listing.title}
          </Text>
        </View>
      </View>
    </Card>
  );
});
