import { buildThreadRows } from '../../src/screens/ConversationScreen/buildThreadRows';
import { computeActionsLayout } from '../../src/screens/ConversationScreen/computeActionsLayout';

describe('buildThreadRows', () => {
  const olderMessage = { id: 'older', senderId: 'host', sentAt: '2027-01-11T23:50:00' };

  test.each([
    ['the same sender soon after', { sentAt: '2027-01-11T23:54:00' }, false, false],
    ['a pause of five minutes', { sentAt: '2027-01-11T23:55:00' }, true, false],
    ['another sender', { senderId: 'renter' }, true, false],
    ['a booking event', { bookingStatus: 'active' }, true, false],
    ['the next day', { sentAt: '2027-01-12T00:01:00' }, true, true],
  ])('groups a message after %s', (_description, changes, startsGroup, startsDay) => {
    const storedMessages = [{ ...olderMessage, id: 'newer', ...changes }, olderMessage];

    const [row] = buildThreadRows({ storedMessages, outboxEntries: [], userId: 'renter' });

    expect(row).toMatchObject({ startsGroup, startsDay });
  });

  test('drops an outbox entry whose stored copy has arrived', () => {
    const rows = buildThreadRows({
      storedMessages: [{ ...olderMessage, clientId: 'shared' }],
      outboxEntries: [{ clientId: 'shared' }],
      userId: 'host',
    });

    expect(rows).toMatchObject([{ deliveryState: 'sent' }]);
  });
});

test.each([
  ['stays in place mid-screen', { y: 300, height: 44 }, { top: 236, bubbleHeight: 44 }],
  ['moves down from the top edge', { y: 10, height: 44 }, { top: 20, bubbleHeight: 44 }],
  ['moves up from the bottom edge', { y: 500, height: 44 }, { top: 348, bubbleHeight: 44 }],
  ['is cut when taller than the screen', { y: -400, height: 900 }, { top: 20, bubbleHeight: 372 }],
])('a lifted bubble %s', (_description, anchor, expected) => {
  const bounds = { top: 20, bottom: 560 };

  expect(computeActionsLayout({ anchor, bounds, menuHeight: 96 })).toEqual(expected);
});
