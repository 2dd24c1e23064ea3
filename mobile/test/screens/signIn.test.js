import { act, fireEvent, screen } from '@testing-library/react-native';
import { sendRequest } from '../../src/api/client';
import { HttpError } from '../fakeApi/HttpError';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { advanceTime, renderApp } from '../support/renderApp';

let api;

beforeEach(() => {
  api = installFakeApi();
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

describe('a phone number', () => {
  async function openPhoneSignIn() {
    await renderApp();
    await pressButton('Continue with phone');
  }

  async function submitNumber(text) {
    await enterText('Phone number', text);
    await pressButton('Send code');
    return api.getRequests('POST /auth/code')[0].body.phone;
  }

  test('belongs to the server’s first SMS country by default', async () => {
    await openPhoneSignIn();

    expect(await submitNumber('07400 123456')).toBe('+447400123456');
  });

  test('belongs to the country that the user picks', async () => {
    await openPhoneSignIn();

    await pressButton('Country: United Kingdom');
    await pressButton('Mexico (+52)');

    expect(await submitNumber('222 123 4567')).toBe('+522221234567');
  });

  test('belongs to the US when the SMS countries fail to load', async () => {
    api.failNextRequest('GET /sms-countries', new HttpError(404));

    await openPhoneSignIn();

    expect(await submitNumber('312.555.0142')).toBe('+13125550142');
  });
});

describe('code entry', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Continue with e-mail');
    await enterText('E-mail address', ' Maya@Example.com ');
    await pressButton('Send code');
  });

  test('accepts a code pasted with a space', async () => {
    const code = api.codesByDestination.get('maya@example.com');

    await enterText('Code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('Profile setup')).toBeOnTheScreen();
  });

  describe('after a wrong code', () => {
    beforeEach(async () => {
      api.codesByDestination.clear();
      await enterText('Code', '123456');
    });

    test('shows the reason', async () => {
      expect(await screen.findByText('That code isn’t right.')).toBeOnTheScreen();
    });

    test('clears the field', () => {
      expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
    });
  });

  test('offers a new code only after the countdown', async () => {
    await advanceTime(28_000);
    expect(screen.queryByText('Send a new code')).toBeNull();

    await advanceTime(3000);
    await pressButton('Send a new code');

    expect(api.getRequests('POST /auth/code')).toHaveLength(2);
  });
});

describe('Profile setup', () => {
  let user;

  beforeEach(async () => {
    user = api.createUser({ displayName: '', city: '', termsAcceptedAt: null });
    await renderApp({ api, user });
    await enterText('Name', 'Maya Chen');
    await enterText('City', 'Chic');
    await pressButton('Chicago, IL');
    fireEvent.press(screen.getByRole('checkbox'));
  });

  test('suggests towns as the city, and no streets', async () => {
    const town = { label: 'Oak Park, IL', precision: 'town' };
    const street = { label: 'Oak St, Chicago, IL', precision: 'street' };
    api.setRoute('GET /geocode', () => ({ items: [town, street] }));

    await enterText('City', 'Oak');

    expect(await screen.findByText(town.label)).toBeOnTheScreen();
    expect(screen.queryByText(street.label)).toBeNull();
  });

  test('keeps the form and retries after a timeout', async () => {
    api.failNextRequest('PATCH /me', 'timeout');
    await pressButton('Continue');
    await advanceTime(15_000);

    await pressButton('Try again');

    expect(user).toMatchObject({ displayName: 'Maya Chen', city: 'Chicago, IL' });
  });

  test('shows the field errors of a 422', async () => {
    api.failNextRequest(
      'PATCH /me',
      new HttpError(422, { fields: { displayName: 'Choose another name.' } }),
    );

    await pressButton('Continue');

    expect(await screen.findByText('Choose another name.')).toBeOnTheScreen();
  });
});

describe('new terms', () => {
  beforeEach(async () => {
    await renderApp({ api, user: api.createUser({ hasAcceptedCurrentTerms: false }) });
  });

  test('can be postponed', async () => {
    await pressButton('Not now');

    expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
  });

  test('are shown again when the API requires them', async () => {
    await pressButton('Not now');
    api.failNextRequest('POST /bookings', new HttpError(403, { code: 'terms_required' }));

    await act(() => expect(sendRequest({ method: 'POST', url: '/bookings' })).rejects.toThrow());

    expect(await screen.findByText('Our terms have changed')).toBeOnTheScreen();
  });
});
