import {
  MAX_DELIVERY_ATTEMPTS,
  MIN_RETRY_DELAY_MINUTES,
} from '@stowhood/backend/notifications/delivery-schedule';
import { createChat, markRead, sendMessage } from '@stowhood/dev/fixtures/conversations.js';
import { UNREAD_MAIL_DELAY_MINUTES } from '@stowhood/domain/messages';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack({ LOG_LEVEL: 'error' });
let host, renter, conversation;

beforeEach(async () => {
  ({ host, renter, conversation } = await createChat(stack));
  await sendMessage(renter, conversation, 'Is it free?');
});

async function listHostMailAfter(minutes) {
  stack.clock.advanceTime({ minutes });
  await stack.runDueWork();
  return stack.inbox.listMessages(host.email);
}

test('nothing is mailed before the delay', async () => {
  expect(await listHostMailAfter(UNREAD_MAIL_DELAY_MINUTES - 1)).toEqual([]);
});

test('unread messages are mailed together, once', async () => {
  await sendMessage(renter, conversation, 'I have a canoe.');
  await listHostMailAfter(UNREAD_MAIL_DELAY_MINUTES);

  const mails = await listHostMailAfter(24 * 60);

  expect(mails).toMatchObject([{ subject: `${renter.displayName} sent you 2 messages` }]);
  expect(mails[0].text).toContain('> Is it free?\n\n> I have a canoe.');
});

test('a message that was read in time is not mailed', async () => {
  await markRead(host, conversation);

  expect(await listHostMailAfter(UNREAD_MAIL_DELAY_MINUTES)).toEqual([]);
});

test('a later mail leaves out what was already mailed', async () => {
  await listHostMailAfter(UNREAD_MAIL_DELAY_MINUTES);
  await sendMessage(renter, conversation, 'Still there?');

  const [{ text }] = await listHostMailAfter(UNREAD_MAIL_DELAY_MINUTES);

  expect(text.match(/^> .+/gm)).toEqual(['> Still there?']);
});

test('the mail goes out after an SMTP outage', async () => {
  stack.inbox.isAvailable = false;
  await listHostMailAfter(UNREAD_MAIL_DELAY_MINUTES);
  stack.inbox.isAvailable = true;

  expect(await listHostMailAfter(MIN_RETRY_DELAY_MINUTES)).toHaveLength(1);
});

describe('after the last attempt fails', () => {
  beforeEach(async () => {
    await stack.prisma.conversationParticipant.updateMany({
      where: { userId: host.id },
      data: { mailAttemptCount: MAX_DELIVERY_ATTEMPTS - 1 },
    });
    stack.inbox.isAvailable = false;
    await listHostMailAfter(UNREAD_MAIL_DELAY_MINUTES);
    stack.inbox.isAvailable = true;
  });

  test('the mail is dropped', async () => {
    expect(await listHostMailAfter(24 * 60)).toEqual([]);
  });

  test('the mail for a later message gets attempts of its own', async () => {
    await sendMessage(renter, conversation, 'Still there?');
    stack.inbox.isAvailable = false;
    await listHostMailAfter(UNREAD_MAIL_DELAY_MINUTES);
    stack.inbox.isAvailable = true;

    expect(await listHostMailAfter(MIN_RETRY_DELAY_MINUTES)).toHaveLength(1);
  });
});
