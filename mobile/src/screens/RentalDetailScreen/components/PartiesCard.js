import { useNavigation } from '@react-navigation/native';
import { SPACE_TYPE_LABELS } from '@stowhood/domain/listing-options';
import { View } from 'react-native';
import { getCounterparty } from '../../../components/bookings/bookingPresentation';
import { TextRow } from '../../../components/layout/TextRow';
import { Avatar } from '../../../components/ui/Avatar';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Photo } from '../../../components/ui/Photo';
import { Rating } from '../../../components/ui/Rating';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';

/** Links to the space, the other party and the conversation with them. */
export function PartiesCard({ booking }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { listing, conversationId, role } = booking;
  const {
    id: userId,
    displayName,
    photoUrl,
    idVerified,
    rating,
    reviewCount,
  } = getCounterparty(booking);

  return (
    <ListGroup>
      <Touchable onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}>
        <Photo photo={listing.coverPhoto} fallbackIcon="cube-outline" style={styles.photo} />
        <ListRow
          title={listing.title}
          subtitle={[SPACE_TYPE_LABELS[listing.spaceType], listing.locality]
            .filter(Boolean)
            .join(' · ')}
          trailing={<Icon name="chevron-forward" tone="quiet" size={18} />}
        />
      </Touchable>
      <View style={styles.partyRow}>
        <Touchable
          onPress={() => navigation.navigate('PublicProfile', { userId })}
          style={styles.party}
        >
          <TextRow
            leading={
              <Avatar name={displayName} photoUrl={photoUrl} size={40} isVerified={idVerified} />
            }
          >
            <Text variant="label">{displayName}</Text>
            <View style={styles.facts}>
              <Text variant="small" tone="quiet">
                {idVerified ? 'Verified' : 'Your'} {role === 'host' ? 'renter' : 'host'}
              </Text>
              <Rating rating={rating} reviewCount={reviewCount} />
            </View>
          </TextRow>
        </Touchable>
        <IconButton
          icon="chatbubble-ellipses"
          label={`Message ${displayName}`}
          variant="tinted"
          onPress={() => navigation.navigate('Conversation', { conversationId }, { pop: true })}
        />
      </View>
    </ListGroup>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  photo: { aspectRatio: 2.4 },
  partyRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  party: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingRight: spacing.sm,
  },
}));
