import { createActiveBooking } from '@stowhood/dev/fixtures/bookings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { addCard } from '@stowhood/dev/fixtures/payments.js';
import { GatewayUnavailableError } from '../../src/integrations/gateway-client.js';
import { setUpTestStack } from '../support/test-stack.js';
import { completeHostedPage, startSetup, submitHostedPage } from './hosted-setup.js';

const stack = setUpTestStack({ LOG_LEVEL: 'silent' });
let member;

beforeEach(async () => {
  member = await createMember(stack);
  stack.sandbox.events.isPaused = false;
});

const startCardSetup = () => startSetup(member, '/payment-methods/setup');
const listCards = async () => (await member.api.get('/payment-methods')).body.items;

describe('adding a card', () => {
  test('saves the card before returning to the app, without waiting for the event', async () => {
    stack.sandbox.events.isPaused = true;
    const values = { number: '4242 4242 4242 4242', expiry: '03 / 29', securityCode: '123' };

    const appLink = await completeHostedPage(await startCardSetup(), values);

    expect(appLink).toBe('stowhood://payment-methods');
    expect(await listCards()).toEqual([
      {
        id: expect.any(String),
        brand: 'visa',
        last4: '4242',
        expiryMonth: 3,
        expiryYear: 2029,
        isExpired: false,
        isDefault: true,
      },
    ]);
  });

  test('saves the card from the event when the member never returns', async () => {
    await submitHostedPage(await startCardSetup());
    await stack.runDueWork();

    expect(await listCards()).toHaveLength(1);
  });

  test('saves the card after an hour when the event is lost too', async () => {
    stack.sandbox.events.isPaused = true;
    await submitHostedPage(await startCardSetup());

    stack.clock.advanceTime({ hours: 1 });
    await stack.runDueWork();

    expect(await listCards()).toHaveLength(1);
  });

  test('deletes an abandoned setup after an hour', async () => {
    await startCardSetup();

    stack.clock.advanceTime({ hours: 1 });
    await stack.runDueWork();

    expect(await stack.prisma.gatewaySetup.count({ where: { userId: member.id } })).toBe(0);
  });

  test('does not restore a removed card when its event arrives again', async () => {
    await completeHostedPage(await startCardSetup());
    const [card] = await listCards();
    await member.api.delete(`/payment-methods/${card.id}`);

    await stack.sandbox.events.deliverEvent(stack.sandbox.listRecords('events').at(-1));
    await stack.runDueWork();

    expect(await listCards()).toEqual([]);
  });

  test('deletes the card at the gateway when the account was deleted meanwhile', async () => {
    const url = await startCardSetup();
    await member.api.delete('/me');

    await submitHostedPage(url);
    await stack.runDueWork();

    expect(stack.sandbox.listRecords('cards').at(-1)).toMatchObject({
      customerId: member.id,
      isDeleted: true,
    });
  });

  test('makes the new card the only default', async () => {
    await addCard(stack, member, 'declines');

    await completeHostedPage(await startCardSetup());

    expect(await listCards()).toMatchObject([
      { last4: '4242', isDefault: true },
      { isDefault: false },
    ]);
  });

  test('is refused at ten cards', async () => {
    for (let index = 0; index < 10; index += 1) await addCard(stack, member);

    const response = await member.api.post('/payment-methods/setup');

    expect(response).toMatchObject({ status: 409, body: { code: 'too_many_cards' } });
  });

  test('responds with 503 while the gateway is down', async () => {
    jest
      .spyOn(stack.integrations.gateway, 'createSetup')
      .mockRejectedValueOnce(new GatewayUnavailableError('Gateway is down'));

    expect((await member.api.post('/payment-methods/setup')).status).toBe(503);
  });
});

describe('saved cards', () => {
  test('another card can be made the default', async () => {
    const firstCard = await addCard(stack, member);
    await addCard(stack, member);

    const { body } = await member.api.post(`/payment-methods/${firstCard.id}/default`);

    expect(body.items.filter(({ isDefault }) => isDefault)).toMatchObject([{ id: firstCard.id }]);
  });

  test('removing the default promotes the remaining card', async () => {
    const firstCard = await addCard(stack, member);
    const defaultCard = await addCard(stack, member);

    await member.api.delete(`/payment-methods/${defaultCard.id}`);

    expect(await listCards()).toMatchObject([{ id: firstCard.id, isDefault: true }]);
  });

  test('a removed card is deleted at the gateway', async () => {
    const card = await addCard(stack, member);

    await member.api.delete(`/payment-methods/${card.id}`);
    await stack.runDueWork();

    expect(stack.sandbox.listRecords('cards').at(-1)).toMatchObject({
      id: card.providerRef,
      isDeleted: true,
    });
  });

  test('the last card under a running rental stays, even when two are removed at once', async () => {
    const { renter } = await createActiveBooking(stack);
    const cards = [renter.card, await addCard(stack, renter)];

    const responses = await Promise.all(
      cards.map(({ id }) => renter.api.delete(`/payment-methods/${id}`)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await renter.api.get('/payment-methods')).body.items).toMatchObject([
      { isDefault: true },
    ]);
  });

  test('another member’s card is not found', async () => {
    const card = await addCard(stack, await createMember(stack));

    expect((await member.api.delete(`/payment-methods/${card.id}`)).status).toBe(404);
    expect((await member.api.post(`/payment-methods/${card.id}/default`)).status).toBe(404);
  });
});

describe('gateway events', () => {
  const event = { id: 'event', type: 'charge.charged_back', objectId: 'charge' };

  test('an unsigned event is refused', async () => {
    expect((await stack.api.post('/gateway/events', event)).status).toBe(401);
  });

  test('an event with the signature of another body is refused', async () => {
    const { signature } = stack.sandbox.events.serializeEvent({ ...event, objectId: 'other' });

    const response = await stack.api.post('/gateway/events', event, {
      'Gateway-Signature': signature,
    });

    expect(response.status).toBe(401);
  });
});
