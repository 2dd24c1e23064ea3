import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

/** The whole app. An entry point passes the `platform` adapters; see `usePlatform`. */
export function App({ platform }) {
  return (
    <AppProviders platform={platform}>
      <RootNavigator />
    </AppProviders>
  );
}
