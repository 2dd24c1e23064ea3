import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        message="Sorry about that. Your rentals and messages are safe."
        action={{ label: 'Restart Stowhood', icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
