import {
  createActiveBooking,
  createParties,
  createRequestedBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import {
  createChat,
  listMessages,
  markRead,
  openConversation,
  sendMessage,
} from '@stowhood/dev/fixtures/conversations.js';
import { createPlainImage, uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { findAccessibilityViolations } from './support/accessibility.js';
import {
  attachPhoto,
  getBubble,
  getThread,
  openMessageActions,
  submitMessage,
} from './support/chat.js';
import { pressButton } from './support/rental-steps.js';
import { chooseOption, fillRequest } from './support/request-steps.js';
import { expect, test } from './support/test.js';
import { WEB_BUILD_URLS } from './support/web-build.js';

const GREETING = 'Is the garage still free?';

/** Opens a conversation that holds GREETING, as both of its members. */
async function openChat({ stack, openApp }) {
  const chat = await createChat(stack);
  await sendMessage(chat.renter, chat.conversation, GREETING);
  const options = { path: `/conversations/${chat.conversation.id}` };
  const pages = await Promise.all([openApp(chat.renter, options), openApp(chat.host, options)]);
  await Promise.all(pages.map((page) => getBubble(page, GREETING).waitFor()));
  return { ...chat, renterPage: pages[0], hostPage: pages[1] };
}

async function listStoredBodies({ host, conversation }) {
  return (await listMessages(host, conversation)).map(({ body }) => body);
}

async function fetchUnreadCount(member, resource) {
  return (await member.api.get(`/${resource}/unread-count`)).body.count;
}

function waitUntilPersisted(page, text) {
  return page.waitForFunction((value) => JSON.stringify(localStorage).includes(value), text);
}

test('acceptance check 8: a reaction shows for both users, and repeating it removes it', async ({
  stack,
  openApp,
}) => {
  const { renterPage, hostPage } = await openChat({ stack, openApp });
  const getHeart = (page) => getThread(page).getByText('❤️');
  async function toggleHeartReaction() {
    await (await openMessageActions(hostPage, GREETING)).getByText('❤️').click();
  }

  await toggleHeartReaction();
  await expect(getHeart(hostPage)).toBeVisible();
  await expect(getHeart(renterPage)).toBeVisible();

  await toggleHeartReaction();
  await expect(getHeart(renterPage)).toHaveCount(0);
  await expect(getHeart(hostPage)).toHaveCount(0);
});

test('acceptance check 9: a message sent offline is marked, then delivered once', async ({
  stack,
  openApp,
}) => {
  const { renterPage, hostPage, ...chat } = await openChat({ stack, openApp });

  await renterPage.context().setOffline(true);
  await submitMessage(renterPage, 'Sent from the tunnel');
  await expect(renterPage.getByText('Sending…')).toBeVisible();
  await renterPage.context().setOffline(false);

  await expect(getBubble(hostPage, 'Sent from the tunnel')).toHaveCount(1);
  await expect(renterPage.getByText('Sending…')).toHaveCount(0);
  await expect(getBubble(renterPage, 'Sent from the tunnel')).toHaveCount(1);
  expect(await listStoredBodies(chat)).toEqual([GREETING, 'Sent from the tunnel']);
});

test('acceptance check 9: queued text and photo survive a reload and arrive in order', async ({
  stack,
  openApp,
}) => {
  const { renterPage, hostPage, ...chat } = await openChat({ stack, openApp });
  await waitUntilPersisted(renterPage, GREETING);

  // Only the API is cut off, since the browser must still load the app.
  await renterPage.route(`${WEB_BUILD_URLS.apiUrl}/**`, (route) => route.abort());
  await submitMessage(renterPage, 'Here is my canoe');
  await attachPhoto(renterPage, await createPlainImage().jpeg().toBuffer());
  await submitMessage(renterPage, 'Will it fit?');
  await getBubble(renterPage, 'Will it fit?').waitFor();
  await renterPage.reload();
  await expect(renterPage.getByText('Sending…')).toBeVisible();
  await renterPage.unrouteAll();

  await expect(getBubble(hostPage, 'Will it fit?')).toHaveCount(1);
  await expect(getBubble(hostPage, 'Photo')).toHaveCount(1);
  expect(await listStoredBodies(chat)).toEqual([GREETING, 'Here is my canoe', '', 'Will it fit?']);
});

test('Copy puts a message on the clipboard', async ({ stack, openApp }) => {
  const { host, renter, conversation } = await createChat(stack);
  await sendMessage(renter, conversation, GREETING);
  const page = await openApp(host, {
    path: `/conversations/${conversation.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await (await openMessageActions(page, GREETING)).getByRole('button', { name: 'Copy' }).click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(GREETING);
});

test('Report files the pressed message', async ({ stack, openApp }) => {
  const { host, renter, conversation } = await createChat(stack);
  const message = await sendMessage(renter, conversation, GREETING);
  const page = await openApp(host, { path: `/conversations/${conversation.id}` });

  await pressButton(await openMessageActions(page, GREETING), 'Report');
  await chooseOption(page, 'Scam or spam');
  await pressButton(page, 'Send report');
  await page.getByText('Thanks for telling us').waitFor();

  expect(await stack.prisma.report.findMany({ where: { reporterId: host.id } })).toMatchObject([
    { targetType: 'message', targetId: message.id },
  ]);
});

test('a photo opens full screen and zooms on a double tap', async ({ stack, openApp }) => {
  const { host, renter, conversation } = await createChat(stack);
  const photo = await uploadPhoto(renter, 'message');
  await sendMessage(renter, conversation, '', { photoId: photo.id });
  const page = await openApp(host, { path: `/conversations/${conversation.id}` });
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  const getPhotoWidth = async () =>
    (await viewer.getByAltText('Photo 1 of 1').last().boundingBox()).width;

  await getBubble(page, 'Photo').click();
  await expect.poll(getPhotoWidth).toBe(page.viewportSize().width);
  // A trial click waits until the double-tap guard has been removed.
  await viewer.getByRole('button', { name: 'Close' }).click({ trial: true });
  await viewer.dblclick();

  await expect.poll(getPhotoWidth).toBeGreaterThan(2 * page.viewportSize().width);
});

test('scrolling up loads older messages', async ({ stack, openApp }) => {
  const { host, renter, conversation } = await createChat(stack);
  await sendMessage(renter, conversation, GREETING);
  await Promise.all(Array.from({ length: 45 }, () => sendMessage(host, conversation, 'Later')));
  const page = await openApp(host, { path: `/conversations/${conversation.id}` });
  await getThread(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getBubble(page, GREETING)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('approving from the booking card updates the renter’s conversation live', async ({
  stack,
  openApp,
}) => {
  const { host, renter, booking } = await createRequestedBooking(stack);
  const options = { path: `/conversations/${booking.conversationId}` };
  const [renterPage, hostPage] = await Promise.all([
    openApp(renter, options),
    openApp(host, options),
  ]);
  const renterCard = renterPage.getByRole('region', { name: 'Booking' });
  await expect(renterCard).toContainText(/Requested4[78]h.* left/);
  expect(await findAccessibilityViolations(renterPage)).toEqual([]);

  await hostPage.getByRole('button', { name: 'Approve' }).click();
  await hostPage.getByRole('alertdialog').getByRole('button', { name: 'Approve' }).click();

  await expect(renterCard).toContainText('Active');
  await expect(getThread(renterPage).getByText('Booking confirmed')).toBeVisible();
});

test('a request made from a conversation returns to it with nothing unread', async ({
  stack,
  openApp,
}) => {
  const { renter, listing } = await createParties(stack);
  const conversation = await openConversation(renter, listing);
  const page = await openApp(renter, { path: `/conversations/${conversation.id}` });

  await fillRequest(page);
  await pressButton(page, 'Send request');

  await expect(page.getByRole('region', { name: 'Booking' })).toContainText('Requested');
  await expect.poll(() => fetchUnreadCount(renter, 'notifications')).toBe(0);
});

test('opening a booking event that the other side has read clears the unread count', async ({
  stack,
  openApp,
}) => {
  const { host, renter, booking } = await createActiveBooking(stack);
  await markRead(host, { id: booking.conversationId });
  expect(await fetchUnreadCount(renter, 'conversations')).toBe(1);

  await openApp(renter, { path: `/conversations/${booking.conversationId}` });

  await expect.poll(() => fetchUnreadCount(renter, 'conversations')).toBe(0);
});
