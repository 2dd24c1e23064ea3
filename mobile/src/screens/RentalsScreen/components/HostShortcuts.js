import { useNavigation } from '@react-navigation/native';
import { ButtonRow } from '../../../components/layout/ButtonRow';
import { Button } from '../../../components/ui/Button';
import { createStyleHook } from '../../../theme/createStyleHook';

export function HostShortcuts() {
  const styles = useStyles();
  const navigation = useNavigation();
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button };
  return (
    <ButtonRow style={styles.row}>
      <Button
        label="Earnings"
        icon="bar-chart-outline"
        onPress={() => navigation.navigate('Earnings')}
        {...buttonProps}
      />
      <Button
        label="My listings"
        icon="home-outline"
        onPress={() => navigation.navigate('MyListings')}
        {...buttonProps}
      />
    </ButtonRow>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  row: { marginTop: spacing.xs, marginBottom: spacing.sm },
  button: { paddingHorizontal: spacing.sm, borderColor: colors.hairline },
}));
