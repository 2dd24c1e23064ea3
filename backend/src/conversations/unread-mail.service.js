import { Dependencies, Injectable } from '@nestjs/common';
import { buildAppPath } from '@stowhood/domain/app-paths';
import { formatMessagePreview } from '@stowhood/domain/messages';
import { lockRow } from '../database/lock-row.js';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { Sweep } from '../jobs/job.decorators.js';
import { findRetryTime, getClaimExpiry } from '../notifications/delivery-schedule.js';
import { NoticeSenderService } from '../notifications/notice-sender.service.js';
import { getCounterpart } from './conversation-access.js';
import { getUnreadMailTime } from './threads.service.js';

const MAX_QUOTE_COUNT = 5;

/** Mails each unread message once. `mailDueAt` follows notifications/delivery-schedule.js. */
@Injectable()
@Dependencies(PrismaService, Clock, DeadlinesService, NoticeSenderService)
export class UnreadMailService {
  constructor(prisma, clock, deadlines, noticeSender) {
    this.prisma = prisma;
    this.clock = clock;
    this.deadlines = deadlines;
    this.noticeSender = noticeSender;
  }

  @Sweep('conversations:send-unread-mail')
  sendDueMail() {
    return this.deadlines.processDueRows(this.prisma.conversationParticipant, 'mailDueAt', (id) =>
      this.#sendUnreadMail(id),
    );
  }

  async #sendUnreadMail(participantId) {
    const now = this.clock.now();
    const [participant] = await this.prisma.conversationParticipant.updateManyAndReturn({
      where: { id: participantId, mailDueAt: { lte: now } },
      data: { mailDueAt: getClaimExpiry(now), mailAttemptCount: { increment: 1 } },
    });
    if (!participant) return;

    const conversation = await this.prisma.conversation.findUniqueOrThrow({
      where: { id: participant.conversationId },
      include: { renter: true, host: true, listing: { select: { title: true } } },
    });
    const notice = await this.#buildNotice(participant, conversation);
    const isSettled = !notice || (await this.noticeSender.sendNotice(participant.userId, notice));
    const retryTime = isSettled ? null : findRetryTime(now, participant.mailAttemptCount);
    if (retryTime) await this.#postponeMail(participant, retryTime);
    else await this.#recordMail(participant, conversation.lastSequence);
  }

  // Reading the conversation during the SMTP call clears mailDueAt.
  #postponeMail({ id }, mailDueAt) {
    return this.prisma.conversationParticipant.updateMany({
      where: { id, mailDueAt: { not: null } },
      data: { mailDueAt },
    });
  }

  async #buildNotice({ userId, readSequence, mailedSequence }, conversation) {
    const sender = getCounterpart(conversation, userId);
    const where = {
      conversationId: conversation.id,
      sequence: { gt: Math.max(readSequence, mailedSequence), lte: conversation.lastSequence },
      senderId: sender.id,
      bookingStatus: null,
    };
    const messageCount = await this.prisma.message.count({ where });
    if (messageCount === 0) return null;

    const latestMessages = await this.prisma.message.findMany({
      where,
      orderBy: { sequence: 'desc' },
      take: MAX_QUOTE_COUNT,
    });
    const amount = messageCount === 1 ? 'a message' : `${messageCount} messages`;
    return {
      topic: 'messages',
      title: `${sender.displayName} sent you ${amount}`,
      body: `About “${conversation.listing.title}”`,
      quotes: latestMessages.toReversed().map(formatMessagePreview),
      path: buildAppPath('conversation', conversation.id),
    };
  }

  #recordMail({ id, conversationId }, mailedSequence) {
    return this.prisma.$transaction(async (transaction) => {
      await lockRow(transaction, 'Conversation', conversationId);
      const { lastSequence, lastMessageAt } = await transaction.conversation.findUniqueOrThrow({
        where: { id: conversationId },
      });
      // A message that arrived during the SMTP call needs a mail of its own.
      const mailDueAt = lastSequence > mailedSequence ? getUnreadMailTime(lastMessageAt) : null;
      await transaction.conversationParticipant.update({
        where: { id },
        data: { mailedSequence, mailDueAt, mailAttemptCount: 0 },
      });
    });
  }
}
