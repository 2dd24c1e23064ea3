import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { renderApp } from '../support/renderApp';

jest.unmock('expo-linking');
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'storeClient',
    expoConfig: { scheme: 'stowhood', hostUri: '127.0.0.1:8081' },
    expoGoConfig: { developer: { tool: 'expo-cli' } },
  },
}));

test('a link opens its screen in Expo Go', async () => {
  installFakeApi();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('exp://127.0.0.1:8081/--/articles/terms');

  await renderApp();

  expect(screen.getByRole('heading', { name: /^Terms of/ })).toBeOnTheScreen();
});
