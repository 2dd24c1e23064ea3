import { Bind, Controller, Dependencies, Get, Post, Put } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser, Requires } from '../auth/access.decorators.js';
import { assertGoodStanding } from '../auth/member-requirements.js';
import { IdParam, ValidBody, ValidQuery } from '../http/parameters.js';
import { IdempotencyScope } from '../idempotency/idempotency-scope.decorator.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { MessagePageQueryDto, ReactionDto, SendMessageDto } from './dto/message.dto.js';
import { MessagesService } from './messages.service.js';
import { ReactionsService } from './reactions.service.js';

@Controller()
@Dependencies(MessagesService, ReactionsService)
export class MessagesController {
  constructor(messages, reactions) {
    this.messages = messages;
    this.reactions = reactions;
  }

  @Get('conversations/:id/messages')
  @ApiOperation({ summary: 'List a conversation’s messages, newest first' })
  @Bind(CurrentUser(), IdParam(), ValidQuery(MessagePageQueryDto))
  listMessages(user, conversationId, { cursor }) {
    return this.messages.listMessages(user.id, conversationId, cursor);
  }

  // The service checks the sender's standing, so that it can still answer a repeat.
  @Post('conversations/:id/messages')
  @SafeToRerun()
  @ApiOperation({ summary: 'Send a message, once per clientId' })
  @Bind(CurrentUser(), IdParam(), ValidBody(SendMessageDto))
  sendMessage(user, conversationId, body) {
    return this.messages.sendMessage(user, conversationId, body);
  }

  @Put('messages/:id/reaction')
  @Requires(assertGoodStanding)
  @ApiOperation({ summary: 'React to a message; the same emoji again removes the reaction' })
  @Bind(CurrentUser(), IdParam(), ValidBody(ReactionDto), IdempotencyScope())
  reactToMessage(user, messageId, { emoji }, idempotencyScope) {
    return this.reactions.reactToMessage(user.id, messageId, emoji, idempotencyScope);
  }
}
