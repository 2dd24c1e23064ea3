import {
  findRetryTime,
  MAX_DELIVERY_ATTEMPTS,
  MAX_RETRY_DELAY_MINUTES,
  MIN_RETRY_DELAY_MINUTES,
} from '@stowhood/backend/notifications/delivery-schedule';
import { NotificationDeliveryService } from '@stowhood/backend/notifications/notification-delivery.service';
import { NotificationsService } from '@stowhood/backend/notifications/notifications.service';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { setUpTestStack } from '../support/test-stack.js';

const NOTICE = {
  topic: 'bookings',
  title: 'New booking request',
  body: 'Answer within 48 hours.',
  path: 'rentals/42',
};

const stack = setUpTestStack({ LOG_LEVEL: 'error' });
let member;

beforeEach(async () => {
  await stack.runDueWork();
  member = await createMember(stack);
});

function notifyUser(user, overrides) {
  const notice = { ...NOTICE, userId: user.id, ...overrides };
  return stack.app.get(NotificationsService).notifyUser(stack.prisma, notice);
}

async function listNotifications(user) {
  return (await user.api.get('/notifications')).body.items;
}

async function listDeliveredMessages(destination) {
  await stack.runDueWork();
  return stack.inbox.listMessages(destination);
}

function listQueuedJobs() {
  return stack.prisma.$queryRaw`SELECT payload FROM graphile_worker._private_jobs`;
}

describe('the list', () => {
  test('holds each notice with its link path', async () => {
    await notifyUser(member);

    expect(await listNotifications(member)).toMatchObject([{ ...NOTICE, readAt: null }]);
  });

  test('counts only unread notices', async () => {
    await notifyUser(member);
    await member.api.post('/notifications/read');
    await notifyUser(member);

    expect((await member.api.get('/notifications/unread-count')).body).toEqual({ count: 1 });
  });

  test('marks as read only the notices that link to a given path', async () => {
    await notifyUser(member);
    await notifyUser(member, { path: 'earnings' });

    await member.api.post('/notifications/read', { path: NOTICE.path });

    const unreadNotices = (await listNotifications(member)).filter(({ readAt }) => !readAt);
    expect(unreadNotices).toMatchObject([{ path: 'earnings' }]);
  });

  test('lets only its owner mark a notice as read', async () => {
    await notifyUser(member);
    const [{ id }] = await listNotifications(member);
    const otherMember = await createMember(stack);

    expect((await otherMember.api.post(`/notifications/${id}/read`)).status).toBe(404);
    expect((await member.api.post(`/notifications/${id}/read`)).status).toBe(204);
  });
});

describe('e-mail', () => {
  test('is sent once', async () => {
    await notifyUser(member);
    await stack.runDueWork();
    stack.clock.advanceTime({ hours: 1 });

    expect(await listDeliveredMessages(member.email)).toMatchObject([{ subject: NOTICE.title }]);
  });

  test('escapes users’ words in its HTML and keeps them in its text', async () => {
    await notifyUser(member, { body: '<b>Dry</b> & clean' });

    const [{ html, text }] = await listDeliveredMessages(member.email);

    expect(html).toContain('&lt;b&gt;Dry&lt;/b&gt; &amp; clean');
    expect(html).not.toContain('<b>');
    expect(text).toContain('<b>Dry</b> & clean');
  });

  test('links to a web page that opens the app', async () => {
    await notifyUser(member);
    const [{ text }] = await listDeliveredMessages(member.email);

    const page = await (await fetch(text.match(/http\S+/)[0])).text();

    expect(page).toContain('href="stowhood://rentals/42"');
  });

  test('is delayed by an SMTP outage, not lost', async () => {
    stack.inbox.isAvailable = false;
    await notifyUser(member);
    await stack.runDueWork();
    stack.clock.advanceTime({ days: 3 });
    await stack.runDueWork();

    stack.inbox.isAvailable = true;
    stack.clock.advanceTime({ minutes: MAX_RETRY_DELAY_MINUTES });

    expect(await listDeliveredMessages(member.email)).toHaveLength(1);
  });

  test('is recovered by the sweep when the worker that claimed it never finishes', async () => {
    await notifyUser(member);
    const [{ id }] = await listNotifications(member);
    await new Promise((onSendStarted) => {
      const sendMail = jest.spyOn(stack.integrations.mail, 'sendMail');
      sendMail.mockImplementationOnce(() => new Promise(() => onSendStarted()));
      stack.app.get(NotificationDeliveryService).deliverNotification({ notificationId: id });
    });
    expect(await listDeliveredMessages(member.email)).toEqual([]);

    stack.clock.advanceTime({ minutes: MIN_RETRY_DELAY_MINUTES });

    expect(await listDeliveredMessages(member.email)).toHaveLength(1);
  });

  test('is dropped when its last attempt fails', async () => {
    stack.inbox.isAvailable = false;
    await notifyUser(member);
    await stack.prisma.notification.updateMany({
      where: { userId: member.id },
      data: { deliveryAttemptCount: MAX_DELIVERY_ATTEMPTS - 1 },
    });
    await stack.runDueWork();

    stack.inbox.isAvailable = true;
    stack.clock.advanceTime({ days: 1 });

    expect(await listDeliveredMessages(member.email)).toEqual([]);
  });

  test('is skipped only for a topic that the member turned off', async () => {
    await member.api.patch('/notifications/preferences', { topic: 'bookings', email: false });
    await notifyUser(member);
    await notifyUser(member, { topic: 'payments', title: 'Payout sent' });

    expect(await listDeliveredMessages(member.email)).toMatchObject([{ subject: 'Payout sent' }]);
  });
});

test.each([
  ['email', {}],
  ['phone', { email: null }],
])('a notice is not retried after its %s is permanently refused', async (channel, overrides) => {
  const recipient = await createMember(stack, overrides);
  stack.inbox.unknownRecipients.add(recipient[channel]);
  await notifyUser(recipient);
  await stack.runDueWork();

  stack.inbox.unknownRecipients.clear();
  stack.clock.advanceTime({ days: 1 });

  expect(await listDeliveredMessages(recipient[channel])).toEqual([]);
});

test.each([
  [1, 2],
  [2, 4],
  [5, 32],
  [6, 60],
  [99, 60],
])('failed attempt %i is retried after %i minutes', (attemptCount, expectedMinutes) => {
  expect(findRetryTime(new Date(0), attemptCount)).toEqual(new Date(expectedMinutes * 60_000));
});

test.each([
  ['bookings', 1],
  ['payments', 1],
  ['reviews', 0],
])('without an e-mail address, a %s notice sends %i SMS', async (topic, expectedCount) => {
  const phoneOnlyMember = await createMember(stack, { email: null });
  await notifyUser(phoneOnlyMember, { topic });

  expect(await listDeliveredMessages(phoneOnlyMember.phone)).toHaveLength(expectedCount);
});

test('account notices cannot be turned off', async () => {
  const preference = { topic: 'account', email: false };

  expect((await member.api.patch('/notifications/preferences', preference)).status).toBe(422);
});

test('a job’s payload holds only the notification’s id', async () => {
  await notifyUser(member);
  const [{ id }] = await listNotifications(member);

  expect(await listQueuedJobs()).toEqual([{ payload: { notificationId: id } }]);
});

test('the sweep adds no job for a notice whose job is still queued', async () => {
  await notifyUser(member);

  await stack.app.get(NotificationDeliveryService).deliverDueNotifications();

  expect(await listQueuedJobs()).toHaveLength(1);
});

test.each(['//example.com', 'https://example.com', 'inbox"><b>'])(
  'the link page refuses the path %s',
  async (path) => {
    expect((await stack.api.get(`/open?${new URLSearchParams({ path })}`)).status).toBe(422);
  },
);
