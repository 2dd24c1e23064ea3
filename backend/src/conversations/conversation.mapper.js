import { Dependencies, Injectable } from '@nestjs/common';
import { formatMessagePreview } from '@stowhood/domain/messages';
import { PhotoMapper } from '../photos/photo.mapper.js';
import { UserMapper } from '../users/user.mapper.js';
import { getCounterpart } from './conversation-access.js';

export const CONVERSATION_INCLUDE = {
  renter: true,
  host: true,
  participants: true,
  lastMessage: true,
  booking: { select: { id: true, status: true } },
  listing: {
    select: {
      id: true,
      title: true,
      status: true,
      monthlyPriceCents: true,
      photos: { where: { position: 0 }, select: { photo: true } },
    },
  },
};

@Injectable()
@Dependencies(UserMapper, PhotoMapper)
export class ConversationMapper {
  constructor(userMapper, photoMapper) {
    this.userMapper = userMapper;
    this.photoMapper = photoMapper;
  }

  toConversation(conversation, viewerId) {
    const { booking, lastMessage, participants } = conversation;
    const viewerSide = participants.find(({ userId }) => userId === viewerId);
    return {
      id: conversation.id,
      listingId: conversation.listingId,
      renterId: conversation.renterId,
      hostId: conversation.hostId,
      role: conversation.hostId === viewerId ? 'host' : 'renter',
      counterpart: this.userMapper.toSummary(getCounterpart(conversation, viewerId)),
      listing: this.#toListing(conversation.listing),
      booking: booking && { id: booking.id, status: booking.status },
      lastMessage: lastMessage && {
        senderId: lastMessage.senderId,
        isBookingEvent: lastMessage.bookingStatus !== null,
        preview: formatMessagePreview(lastMessage),
      },
      lastMessageAt: conversation.lastMessageAt,
      unreadCount: viewerSide.unreadCount,
    };
  }

  #toListing({ id, title, status, monthlyPriceCents, photos }) {
    const coverPhoto = photos.length > 0 ? this.photoMapper.toPhoto(photos[0].photo) : null;
    return { id, title, status, monthlyPriceCents, coverPhoto };
  }
}
