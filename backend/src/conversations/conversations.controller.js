import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser, Requires } from '../auth/access.decorators.js';
import { assertGoodStanding } from '../auth/member-requirements.js';
import { PageQueryDto } from '../http/page-query.dto.js';
import { IdParam, ValidBody, ValidQuery } from '../http/parameters.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { ConversationsService } from './conversations.service.js';
import { MarkConversationReadDto, OpenConversationDto } from './dto/conversation.dto.js';
import { ReadMarksService } from './read-marks.service.js';

@Controller('conversations')
@Dependencies(ConversationsService, ReadMarksService)
export class ConversationsController {
  constructor(conversations, readMarks) {
    this.conversations = conversations;
    this.readMarks = readMarks;
  }

  @Get()
  @ApiOperation({ summary: 'List my conversations, by last message' })
  @Bind(CurrentUser(), ValidQuery(PageQueryDto))
  listConversations(user, { cursor }) {
    return this.conversations.listConversations(user.id, cursor);
  }

  @Post()
  @SafeToRerun()
  @Requires(assertGoodStanding)
  @ApiOperation({ summary: 'Open my conversation with the host of a listing' })
  @Bind(CurrentUser(), ValidBody(OpenConversationDto))
  openConversation(user, { listingId }) {
    return this.conversations.openConversation(user.id, listingId);
  }

  @Get('unread-count')
  @ApiOperation({ summary: 'Count my unread messages' })
  @Bind(CurrentUser())
  async countUnreadMessages(user) {
    return { count: await this.readMarks.countUnreadMessages(user.id) };
  }

  @Get(':id')
  @ApiOperation({ summary: 'Read a conversation' })
  @Bind(CurrentUser(), IdParam())
  getConversation(user, conversationId) {
    return this.conversations.getConversation(user.id, conversationId);
  }

  @Post(':id/read')
  @SafeToRerun()
  @HttpCode(204)
  @ApiOperation({ summary: 'Mark a conversation’s messages as read' })
  @Bind(CurrentUser(), IdParam(), ValidBody(MarkConversationReadDto))
  markRead(user, conversationId, { sequence }) {
    return this.readMarks.markRead(user.id, conversationId, sequence);
  }
}
