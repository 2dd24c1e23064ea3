import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { createStyleHook } from '../../../theme/createStyleHook';

export function HostShortcuts() {
  const styles = useStyles();
  const navigation = useNavigation();
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button };
  return (
    <View style={styles.row}>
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
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm, borderColor: colors.hairline },
}));
