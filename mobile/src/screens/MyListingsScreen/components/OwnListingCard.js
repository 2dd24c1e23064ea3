import { useNavigation } from '@react-navigation/native';
import { SPACE_TYPE_LABELS } from '@stowhood/domain/listing-options';
import { LISTING_STATUS_LABELS, listPublishBlockers } from '@stowhood/domain/listing-rules';
import { formatPrice } from '@stowhood/domain/money';
import { formatDimensions } from '@stowhood/domain/typed-numbers';
import { View } from 'react-native';
import { TextRow } from '../../../components/layout/TextRow';
import { TakedownNotice } from '../../../components/listing/TakedownNotice';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Photo } from '../../../components/ui/Photo';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useLocalDraft } from '../../../session/listingDraftStore';
import { getDisplayTitle } from '../getDisplayTitle';
import { useStyles } from '../MyListingsScreen.styles';
import { ListingActionBar } from './ListingActionBar';
import { Occupancy } from './Occupancy';

const TONE_BY_STATUS = { draft: 'quiet', active: 'good', paused: 'caution' };

function getStatusBadge({ status, takedownReason }) {
  if (takedownReason) return { label: 'Taken down', tone: 'bad' };
  return { label: LISTING_STATUS_LABELS[status], tone: TONE_BY_STATUS[status] };
}

function describeSpace({ spaceType, widthFt, lengthFt }) {
  const size = widthFt && lengthFt && formatDimensions({ widthFt, lengthFt });
  return [SPACE_TYPE_LABELS[spaceType], size].filter(Boolean).join(' · ');
}

function describeDraftProgress(listing) {
  const [blocker] = listPublishBlockers({
    ...listing,
    photoIds: listing.photos.map(({ id }) => id),
  });
  return `Next: ${blocker?.message ?? 'Review and publish.'}`;
}

export function OwnListingCard({ listing }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const localDraft = useLocalDraft(listing.id);
  const isDraft = listing.status === 'draft';
  const isTakenDown = Boolean(listing.takedownReason);
  const title = getDisplayTitle(listing);

  return (
    <Card role="group" aria-label={title}>
      <Touchable
        role="link"
        onPress={() =>
          navigation.navigate(isDraft ? 'ListingEditor' : 'ListingDetail', {
            listingId: listing.id,
          })
        }
      >
        <TextRow
          leading={<Photo photo={listing.photos[0]} isThumbnail style={styles.cover} />}
          style={styles.summary}
          contentStyle={styles.details}
        >
          <View style={styles.spacedRow}>
            <Badge {...getStatusBadge(listing)} />
            {listing.monthlyPriceCents !== null && (
              <Text variant="heading">
                {formatPrice(listing.monthlyPriceCents)}
                <Text variant="small" tone="quiet">
                  {' '}
                  / month
                </Text>
              </Text>
            )}
          </View>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" tone="quiet">
            {describeSpace(listing)}
          </Text>
        </TextRow>
      </Touchable>
      {isDraft && (
        <Text variant="small" tone="quiet">
          {describeDraftProgress(listing)}
        </Text>
      )}
      {listing.status === 'active' && <Occupancy listing={listing} />}
      {isTakenDown && <TakedownNotice reason={listing.takedownReason} />}
      {listing.status === 'paused' && !isTakenDown && (
        <Text variant="small" tone="quiet">
          Hidden from search until you resume it.
        </Text>
      )}
      {localDraft && !isDraft && (
        <Notice tone="caution" message="You have changes that aren’t saved yet." />
      )}
      <ListingActionBar listing={listing} />
    </Card>
  );
}
