import { View } from 'react-native';
import { signOut } from '../../api/auth';
import { Logo } from '../../components/brand/Logo';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { useStyles } from './LaunchScreen.styles';

/** Shown while a saved session has no user yet. `query` is the request for that user. */
export function LaunchScreen({ query }) {
  const styles = useStyles();
  const logo = (
    <View accessible role="progressbar" aria-label="Loading" style={styles.logo}>
      <Logo size={96} />
    </View>
  );
  return (
    <Screen>
      <QueryState query={query} skeleton={logo}>
        {() => logo}
      </QueryState>
      {query.isError && <Button label="Sign out" variant="quiet" onPress={signOut} />}
    </Screen>
  );
}
