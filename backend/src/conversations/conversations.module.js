import { Module } from '@nestjs/common';
import { BlocksModule } from '../blocks/blocks.module.js';
import { DeadlinesModule } from '../jobs/deadlines.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { UsersModule } from '../users/users.module.js';
import { ConversationMapper } from './conversation.mapper.js';
import { ConversationsController } from './conversations.controller.js';
import { ConversationsService } from './conversations.service.js';
import { MessagesController } from './messages.controller.js';
import { MessagesService } from './messages.service.js';
import { ReactionsService } from './reactions.service.js';
import { ReadMarksService } from './read-marks.service.js';
import { RestrictionsService } from './restrictions.service.js';
import { ThreadsModule } from './threads.module.js';
import { UnreadMailService } from './unread-mail.service.js';

@Module({
  imports: [BlocksModule, DeadlinesModule, PhotosModule, ThreadsModule, UsersModule],
  controllers: [ConversationsController, MessagesController],
  providers: [
    ConversationMapper,
    ConversationsService,
    MessagesService,
    ReactionsService,
    ReadMarksService,
    RestrictionsService,
    UnreadMailService,
  ],
})
export class ConversationsModule {}
