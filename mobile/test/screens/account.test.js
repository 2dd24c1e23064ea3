import AsyncStorage from '@react-native-async-storage/async-storage';
import { ARTICLES } from '@stowhood/domain/articles/index';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativePlatform } from '../../src/platform/nativePlatform';
import { ArticleScreen } from '../../src/screens/ArticleScreen';
import { HttpError } from '../fakeApi/HttpError';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { pressText } from '../support/pressText';
import { renderApp } from '../support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let api;

beforeEach(() => {
  api = installFakeApi();
});

async function openAccount(overrides) {
  const user = api.createUser(overrides);
  await renderApp({ api, user });
  await pressText('Account');
  return user;
}

async function listStorageKeys(user) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(user.id));
}

test('signing out waits for a confirmation', async () => {
  await openAccount();

  await pressText('Sign out');
  expect(await nativePlatform.tokenStore.read()).not.toBeNull();

  await pressText('Sign out');
  expect(await nativePlatform.tokenStore.read()).toBeNull();
});

test('signing out deletes the data export from the cache directory', async () => {
  api.setRoute('GET /me/export', () => ({ exportedAt: '2027-03-01T12:00:00.000Z' }));
  await openAccount();
  await pressText('Download my data');
  const [fileUri] = shareAsync.mock.lastCall;
  expect(new File(fileUri).exists).toBe(true);

  await pressText('Sign out');
  await pressText('Sign out');

  expect(new File(fileUri).exists).toBe(false);
});

test('removing the profile photo saves a null photoId', async () => {
  await openAccount({ photoUrl: 'https://stowhood.example/photo.jpg' });

  await pressText('Edit profile');
  await pressText('Remove photo');
  await pressText('Save');

  expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { photoId: null } }]);
});

describe('Delete account', () => {
  async function openDeletion(preview) {
    api.setRoute('GET /me/deletion-preview', () => ({ blockingRentals: [], ...preview }));
    const user = await openAccount();
    await pressText('Delete account');
    return user;
  }

  test.each([
    ['account_missing', /We owe you \$600 and have nowhere to send it/],
    ['transfer_refused', /We owe you \$600, and your bank refused a payout/],
  ])(
    'explains the payout problem %s in place of the button',
    async (payoutProblem, expectedText) => {
      await openDeletion({ owedCents: 60_000, payoutProblem });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.queryByText('Delete my account')).toBeNull();
    },
  );

  test('a 401, as after a lost response, still erases the data on the device', async () => {
    const user = await openDeletion();
    api.failNextRequest('DELETE /me', new HttpError(401));
    await pressText('Delete my account');
    expect(await listStorageKeys(user)).not.toEqual([]);

    await pressText('Delete for good');

    expect(await listStorageKeys(user)).toEqual([]);
  });
});

test.each(ARTICLES)('the $slug article renders to its last section', async ({ slug, sections }) => {
  await renderApp({ element: <ArticleScreen route={{ params: { slug } }} /> });

  expect(screen.getByText(sections.at(-1).heading)).toBeOnTheScreen();
});
