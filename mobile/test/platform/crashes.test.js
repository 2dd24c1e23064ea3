/* global ErrorUtils */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { renderApp } from '../support/renderApp';

// React logs each error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation(() => {});

describe('a render error on a screen that a link launched', () => {
  beforeEach(async () => {
    const api = installFakeApi();
    api.setRoute('GET /blocks', () => ({ items: [{ id: 'block-1', user: null }] }));
    Linking.getInitialURL.mockResolvedValue('stowhood://blocked-users');
    await renderApp({ api, user: api.createUser() });
  });

  test('shows the recovery screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('is not repeated by a restart', async () => {
    fireEvent.press(screen.getByText('Restart Stowhood'));

    expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
  });
});

describe('a fatal error outside a render', () => {
  const error = new Error('A timer failed');
  const defaultHandler = jest.fn();

  beforeEach(async () => {
    ErrorUtils.setGlobalHandler(defaultHandler);
    Linking.getInitialURL.mockResolvedValue(null);
    await renderApp();
    act(() => ErrorUtils.reportFatalError(error));
  });

  test('shows the recovery screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('reaches React Native as non-fatal, so that the app stays open', () => {
    expect(defaultHandler).toHaveBeenLastCalledWith(error, false);
  });
});
