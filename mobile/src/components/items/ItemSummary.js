import { describeItemSize } from '@stowhood/domain/item-presets';
import { listRequestWarnings } from '@stowhood/domain/item-rules';
import { formatPrice } from '@stowhood/domain/money';
import { FactRow } from '../listing/FactRow';
import { Card } from '../ui/Card';
import { PhotoStrip } from '../ui/PhotoStrip';
import { Text } from '../ui/Text';
import { ItemRow } from './ItemRow';
import { SpacePlan } from './SpacePlan';
import { WarningList } from './WarningList';

/** A Card with the item of a booking's detail: description, photos, fit and warnings. */
export function ItemSummary({ booking }) {
  const { space, itemDescription, itemPhotos, itemValueCents } = booking;
  const hasSize = describeItemSize(booking) !== '';
  // SpacePlan states a poor fit itself.
  const warnings = listRequestWarnings(booking, space).filter(({ code }) => code !== 'too_big');

  return (
    <Card title={booking.role === 'host' ? 'Their items' : 'Your items'}>
      <Text>{itemDescription}</Text>
      {itemPhotos.length > 0 && <PhotoStrip photos={itemPhotos} />}
      <ItemRow item={booking} />
      <FactRow icon="pricetag-outline" label={`Worth about ${formatPrice(itemValueCents)}`} />
      {hasSize && <SpacePlan space={space} item={booking} />}
      <WarningList warnings={warnings} />
    </Card>
  );
}
