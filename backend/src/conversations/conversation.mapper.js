import { Dependencies, Injectable } from '@nestjs/common';
import { isListingFull } from '@stowhood/domain/listing-rules';
import { formatMessagePreview } from '@stowhood/domain/messages';
import { BOOKING_STATE_SELECT, computeBookingState } from '../booking-lifecycle/booking-state.js';
import { Clock } from '../integrations/clock.js';
import { PhotoMapper } from '../photos/photo.mapper.js';
import { USER_SUMMARY_SELECT } from '../users/summary-select.js';
import { UserMapper } from '../users/user.mapper.js';
import { getCounterpart } from './conversation-access.js';

export const CONVERSATION_INCLUDE = {
  renter: { select: USER_SUMMARY_SELECT },
  host: { select: USER_SUMMARY_SELECT },
  participants: { select: { userId: true, unreadCount: true } },
  lastMessage: true,
  booking: { select: { id: true, ...BOOKING_STATE_SELECT } },
  listing: {
    select: {
      id: true,
      title: true,
      status: true,
      monthlyPriceCents: true,
      spotCount: true,
      takenSpotCount: true,
      photos: { where: { position: 0 }, select: { photo: true } },
    },
  },
};

@Injectable()
@Dependencies(Clock, UserMapper, PhotoMapper)
export class ConversationMapper {
  constructor(clock, userMapper, photoMapper) {
    this.clock = clock;
    this.userMapper = userMapper;
    this.photoMapper = photoMapper;
  }

  toConversation(conversation, viewerId) {
    const { booking, lastMessage, participants } = conversation;
    const viewerParticipant = participants.find(({ userId }) => userId === viewerId);
    return {
      id: conversation.id,
      listingId: conversation.listingId,
      renterId: conversation.renterId,
      hostId: conversation.hostId,
      role: conversation.hostId === viewerId ? 'host' : 'renter',
      counterpart: this.userMapper.toSummary(getCounterpart(conversation, viewerId)),
      listing: this.#toListing(conversation.listing),
      booking: booking && { id: booking.id, ...computeBookingState(booking, this.clock.now()) },
      lastMessage: lastMessage && {
        senderId: lastMessage.senderId,
        isBookingEvent: lastMessage.bookingStatus !== null,
        preview: formatMessagePreview(lastMessage),
      },
      lastMessageAt: conversation.lastMessageAt,
      unreadCount: viewerParticipant.unreadCount,
    };
  }

  #toListing(listing) {
    const { id, title, status, monthlyPriceCents, photos } = listing;
    const coverPhoto = photos.length > 0 ? this.photoMapper.toPhoto(photos[0].photo) : null;
    return { id, title, status, monthlyPriceCents, isFull: isListingFull(listing), coverPhoto };
  }
}
