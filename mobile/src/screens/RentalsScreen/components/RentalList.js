import { useNavigation } from '@react-navigation/native';
import { SectionList } from 'react-native';
import { useBookings } from '../../../api/bookings';
import { QueryState } from '../../../components/layout/QueryState';
import { ShowMoreButton } from '../../../components/layout/ShowMoreButton';
import { useBottomInset } from '../../../components/layout/useBottomInset';
import { useRefreshControl } from '../../../components/layout/useRefreshControl';
import { useScrollEdge } from '../../../components/layout/useScrollEdge';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { SPACING } from '../../../theme/tokens';
import { HostShortcuts } from './HostShortcuts';
import { RentalCard } from '../../../components/bookings/RentalCard';

/** The viewer's bookings as `role`. Pending ones come first, because they have a deadline. */
export function RentalList({ role }) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.gutter;
  const groups = [
    { title: 'Pending', query: useBookings({ role, group: 'pending' }) },
    { title: 'Active', query: useBookings({ role, group: 'active' }) },
    { title: 'Past', query: useBookings({ role, group: 'past' }) },
  ];
  const refetchGroups = () => Promise.all(groups.map(({ query }) => query.refetch()));
  const refreshControl = useRefreshControl(refetchGroups);
  const { scrollEdge, onScroll } = useScrollEdge();

  const unloadedQuery = groups.find(({ query }) => !query.data)?.query;
  const sections = (unloadedQuery ? [] : groups)
    .map((group) => ({ ...group, key: group.title, data: group.query.data.items }))
    .filter(({ data }) => data.length > 0);

  return (
    <>
      {scrollEdge}
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        onScroll={onScroll}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={role === 'host' && sections.length > 0 ? <HostShortcuts /> : null}
        ListEmptyComponent={
          <QueryState query={{ ...(unloadedQuery ?? groups[0].query), refetch: refetchGroups }}>
            {() => <NoRentals role={role} />}
          </QueryState>
        }
        renderItem={({ item }) => <RentalCard booking={item} />}
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="heading" style={styles.heading}>
            {section.title}
          </Text>
        )}
        renderSectionFooter={({ section }) => <ShowMoreButton query={section.query} />}
      />
    </>
  );
}

function NoRentals({ role }) {
  const navigation = useNavigation();
  if (role === 'host') {
    return (
      <EmptyState
        icon="home-outline"
        title="No renters yet"
        message="Requests for your spaces show up here. Listing is free, and you keep the full price."
        action={{ label: 'My listings', onPress: () => navigation.navigate('MyListings') }}
      />
    );
  }
  return (
    <EmptyState
      icon="cube-outline"
      title="No rentals yet"
      message="The spaces you request and rent show up here."
      action={{ label: 'Find a space', onPress: () => navigation.navigate('Search') }}
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  heading: { marginVertical: spacing.md },
}));
