import { SPACE_TYPE_LABELS } from '@stowhood/domain/listing-options';
import { formatPrice } from '@stowhood/domain/money';
import { compareWithSelfStorage } from '@stowhood/domain/storage-comparison';
import { formatDimensions } from '@stowhood/domain/typed-numbers';
import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Rating } from '../../../components/ui/Rating';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

export function ListingHeading({ listing }) {
  const styles = useStyles();
  const { title, spaceType, widthFt, lengthFt, areaSqFt, locality, monthlyPriceCents } = listing;
  const size = areaSqFt && formatDimensions({ widthFt, lengthFt });
  const savingCents = monthlyPriceCents && compareWithSelfStorage(listing)?.savingCents;

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title ?? 'No title yet'}
      </Text>
      <Text tone="quiet">
        {[SPACE_TYPE_LABELS[spaceType], size, locality].filter(Boolean).join(' · ')}
      </Text>
      <Rating rating={listing.rating} reviewCount={listing.reviewCount} />
      {savingCents > 0 && (
        <Badge
          tone="good"
          icon="trending-down"
          label={`About ${formatPrice(savingCents)} a month less than self-storage`}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ heading: { gap: spacing.sm } }));
