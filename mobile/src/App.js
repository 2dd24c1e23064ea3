import { AppProviders } from './AppProviders';
import { Banner } from './components/notifications/Banner';
import { RootNavigator } from './navigation/RootNavigator';

/** The whole app. An entry point passes the `platform` adapters; see `usePlatform`. */
export function App({ platform }) {
  return (
    <AppProviders platform={platform}>
      <RootNavigator />
      <Banner />
    </AppProviders>
  );
}
