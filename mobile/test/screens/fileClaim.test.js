import { CLAIM_KIND_BY_ROLE, computeClaimTerms } from '@stowhood/domain/claim-rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { FileClaimScreen } from '../../src/screens/FileClaimScreen';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { advanceTime } from '../support/renderApp';
import { renderScreen } from '../support/renderScreen';

const TODAY = '2027-03-01';
const RENTAL = {
  role: 'renter',
  status: 'completed',
  startDate: '2026-11-12',
  endDate: '2027-02-09',
  planName: 'Basic',
  planCoverageCents: 500_000,
  claims: [],
};

async function renderClaimForm(overrides) {
  const api = installFakeApi();
  const booking = api.insertRow('bookings', { ...RENTAL, ...overrides });
  const terms = computeClaimTerms(booking, CLAIM_KIND_BY_ROLE[booking.role], TODAY);
  api.setRoute('GET /bookings/:id', () => booking);
  api.setRoute('GET /bookings/:id/claims', () => ({ terms, items: [], nextCursor: null }));
  await renderScreen(FileClaimScreen, {
    api,
    user: api.createUser(),
    params: { bookingId: booking.id },
  });
  return api;
}

async function fillForm(amountText) {
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'A leak.');
  fireEvent.changeText(screen.getByLabelText('Amount'), amountText);
  await advanceTime();
}

test.each([
  ['limit', 'Up to $5,000'],
  ['deadline', 'File by Mar 11, 2027'],
])('shows the %s', async (_name, expectedText) => {
  await renderClaimForm();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['a missing plan', { planCoverageCents: 0 }, /has no protection plan/],
  ['a missed deadline', { endDate: '2027-01-10' }, /last day to file was Feb 9, 2027/],
])('explains %s in place of the form', async (_name, overrides, expectedText) => {
  await renderClaimForm(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Send claim')).toBeNull();
});

test('does not send an amount over the limit', async () => {
  await renderClaimForm();

  await fillForm('$5,000.01');

  expect(screen.getByText('Amount can be at most $5,000.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send claim' })).toBeDisabled();
});

describe('after a timeout', () => {
  beforeEach(async () => {
    const api = await renderClaimForm();
    await fillForm('1200.5');
    api.failNextRequest('POST /claims', 'timeout');
    fireEvent.press(screen.getByText('Send claim'));
    await advanceTime(16_000);
  });

  test('offers a retry', () => {
    expect(screen.getByText('Try again')).toBeOnTheScreen();
  });

  test('keeps the input', () => {
    expect(screen.getByDisplayValue('1200.5')).toBeOnTheScreen();
  });
});

test('fills in a host’s unpaid rent', async () => {
  await renderClaimForm({ role: 'host', unpaidDayCount: 15, unpaidRentCents: 5000 });

  fireEvent.press(screen.getByText('Claim $50'));
  await advanceTime();

  expect(screen.getByDisplayValue('Unpaid rent for 15 days')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('50')).toBeOnTheScreen();
});
