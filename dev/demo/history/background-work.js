const DAILY_WORK_HOUR = 7;
const UNREAD_HOURS = 24;
const RENTAL_TASK_PATTERN = /^(billing|bookings|payouts|reviews):/;

/** Schedules what the worker and the members' phones would have done in the last `dayCount` days. */
export function scheduleBackgroundWork({ stack, timeline }, dayCount) {
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo -= 1) {
    const time = timeline.getTimeDaysAgo(daysAgo, DAILY_WORK_HOUR);
    timeline.scheduleAction(time, async () => {
      // Keeps the scripted members' sessions from ending as idle.
      await stack.prisma.$executeRaw`UPDATE "Session" SET "lastUsedAt" = ${time}`;
      if (await hasDueDeadline(stack)) await stack.runDueWork(RENTAL_TASK_PATTERN);
    });
  }
  timeline.scheduleAction(timeline.getTimeHoursAgo(UNREAD_HOURS), async () => {
    await markInboxesRead(stack);
    await discardPendingMail(stack);
  });
  timeline.scheduleAction(timeline.presentTime, () => runDueWorkWithoutMail(stack));
}

// Most days have none, and one query is much cheaper than running every sweep.
async function hasDueDeadline({ clock, prisma }) {
  const rows = await prisma.$queryRaw`
    SELECT 1 FROM (
      SELECT least("remindAt", "expiresAt", "nextChargeAt", "completesAt") AS deadline FROM "Booking"
      UNION ALL SELECT "nextCallAt" FROM "Payout"
    ) deadlines
    WHERE deadline <= ${clock.now()} LIMIT 1`;
  return rows.length > 0;
}

async function runDueWorkWithoutMail(stack) {
  await discardPendingMail(stack);
  await stack.runDueWork();
}

async function discardPendingMail(stack) {
  await stack.prisma.$executeRaw`
    UPDATE "ConversationParticipant" participant
    SET "mailDueAt" = NULL, "mailedSequence" = conversation."lastSequence"
    FROM "Conversation" conversation
    WHERE conversation.id = participant."conversationId" AND "mailDueAt" IS NOT NULL`;
  await stack.prisma.$executeRaw`
    UPDATE "Notification" SET "deliveryDueAt" = NULL WHERE "deliveryDueAt" IS NOT NULL`;
  await stack.prisma.$executeRaw`
    SELECT graphile_worker.complete_jobs(ARRAY(
      SELECT id FROM graphile_worker.jobs WHERE task_identifier LIKE 'notifications:%'
    ))`;
}

async function markInboxesRead({ prisma }) {
  await prisma.$executeRaw`UPDATE "Notification" SET "readAt" = "createdAt" WHERE "readAt" IS NULL`;
  await prisma.$executeRaw`UPDATE "Message" SET "readAt" = "sentAt" WHERE "readAt" IS NULL`;
  await prisma.$executeRaw`
    UPDATE "ConversationParticipant" participant
    SET "unreadCount" = 0, "readSequence" = conversation."lastSequence"
    FROM "Conversation" conversation WHERE conversation.id = participant."conversationId"`;
}
