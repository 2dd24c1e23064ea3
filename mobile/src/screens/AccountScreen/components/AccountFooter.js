import Constants from 'expo-constants';
import { View } from 'react-native';
import { signOut } from '../../../api/auth';
import { Logo } from '../../../components/brand/Logo';
import { useDialog } from '../../../components/overlay/useDialog';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

export function AccountFooter() {
  const styles = useStyles();
  const dialog = useDialog();

  async function confirmSignOut() {
    const isConfirmed = await dialog.confirm({
      title: 'Sign out?',
      message: 'Unsent messages and anything else saved only on this phone will be cleared.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut();
  }

  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="secondary"
        onPress={confirmSignOut}
      />
      <View style={styles.brand}>
        <Logo size={28} />
        <Text variant="caption" tone="quiet">
          Stowhood {Constants.expoConfig?.version}
        </Text>
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  brand: { alignItems: 'center', gap: spacing.sm },
}));
