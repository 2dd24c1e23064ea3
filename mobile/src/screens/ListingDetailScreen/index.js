import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useListing } from '../../api/listings';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { Skeleton, SkeletonList } from '../../components/ui/Skeleton';
import { SIZES } from '../../theme/tokens';
import { BookingBar } from './components/BookingBar';
import { Gallery } from './components/Gallery';
import { ListingSections } from './components/ListingSections';
import { TopBar } from './components/TopBar';
import { GALLERY_HEIGHT, useStyles } from './ListingDetailScreen.styles';
import { useOpenBooking } from './useOpenBooking';

export function ListingDetailScreen({ route }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { listingId } = route.params;
  const query = useListing(listingId);
  const openBooking = useOpenBooking(listingId);
  const [isPastGallery, setIsPastGallery] = useState(false);
  const listing = query.error?.status === 404 ? undefined : query.data;

  function trackScroll({ nativeEvent }) {
    setIsPastGallery(nativeEvent.contentOffset.y > GALLERY_HEIGHT - insets.top - SIZES.field);
  }

  return (
    <View style={styles.root}>
      <TopBar listing={listing} isSolid={isPastGallery} />
      <Screen
        contentStyle={styles.content}
        scrollProps={{ onScroll: trackScroll }}
        footer={listing && <BookingBar listing={listing} openBooking={openBooking} />}
      >
        <QueryState query={query} skeleton={<DetailSkeleton />}>
          {(data) => (
            <>
              <Gallery photos={data.photos} />
              <ListingSections listing={data} openBooking={openBooking} />
            </>
          )}
        </QueryState>
      </Screen>
    </View>
  );
}

function DetailSkeleton() {
  const styles = useStyles();
  return (
    <>
      <Skeleton height={GALLERY_HEIGHT} radius={0} />
      <View style={styles.sections}>
        <Skeleton width="85%" height={28} />
        <Skeleton width="55%" />
        <SkeletonList count={2} />
      </View>
    </>
  );
}
