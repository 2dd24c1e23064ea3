import { Dependencies, Injectable } from '@nestjs/common';
import { PhotoMapper } from '../photos/photo.mapper.js';

export const MESSAGE_INCLUDE = { photo: true, reactions: { orderBy: { createdAt: 'asc' } } };

@Injectable()
@Dependencies(PhotoMapper)
export class MessageMapper {
  constructor(photoMapper) {
    this.photoMapper = photoMapper;
  }

  /** The same for both participants, so one live event serves both. */
  toMessage(message) {
    const photo = message.photo && this.photoMapper.toPhoto(message.photo);
    return {
      id: message.id,
      conversationId: message.conversationId,
      sequence: message.sequence,
      senderId: message.senderId,
      clientId: message.clientId,
      bookingStatus: message.bookingStatus,
      body: message.body,
      photo,
      photoUrl: photo && photo.url,
      reactions: message.reactions.map(({ messageId, userId, emoji, createdAt }) => ({
        messageId,
        userId,
        emoji,
        createdAt,
      })),
      sentAt: message.sentAt,
      readAt: message.readAt,
    };
  }
}
