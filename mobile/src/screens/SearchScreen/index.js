import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';

export function SearchScreen() {
  return (
    <Screen title="Search">
      <EmptyState
        icon="map-outline"
        title="No spaces here yet"
        message="Garages, driveways and spare rooms near you show up here."
      />
    </Screen>
  );
}
