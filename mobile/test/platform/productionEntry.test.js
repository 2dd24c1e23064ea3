import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../index';
import { tokenStore } from '../../src/platform/tokenStore';
import { installFakeApi } from '../fakeApi/installFakeApi';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const [Root] = registerRootComponent.mock.lastCall;

test('the production entry opens on Welcome without a session', async () => {
  installFakeApi();

  render(<Root />);

  expect(await screen.findByText('Storage next door.')).toBeOnTheScreen();
});

test('the production entry opens on Search with a session in secure storage', async () => {
  const api = installFakeApi();
  const user = api.createUser();
  await tokenStore.write({ token: api.createToken(user), userId: user.id });

  render(<Root />);

  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
});
