import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';

export function RentalsScreen({ navigation }) {
  return (
    <Screen title="Rentals">
      <EmptyState
        icon="cube-outline"
        title="No rentals yet"
        message="The spaces you rent and host show up here."
        action={{ label: 'Find a space', onPress: () => navigation.navigate('Search') }}
      />
    </Screen>
  );
}
