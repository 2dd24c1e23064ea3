import { BOOKING_RULES } from '@stowhood/domain/booking-rules';
import { describeItemSize } from '@stowhood/domain/item-presets';
import { listDescriptionWarnings, listWeatherWarnings } from '@stowhood/domain/item-rules';
import { useDebounce } from 'use-debounce';
import { FormTextField } from '../../../components/form/FormTextField';
import { MoneyField } from '../../../components/form/MoneyField';
import { PhotoUploadGrid } from '../../../components/form/PhotoUploadGrid';
import { ItemFields } from '../../../components/items/ItemFields';
import { parseItem } from '../../../components/items/itemForm';
import { SpacePlan } from '../../../components/items/SpacePlan';
import { WarningList } from '../../../components/items/WarningList';
import { Card } from '../../../components/ui/Card';

// Without a delay, typing "catamaran" would flash a warning at "cat".
const DETECTION_DELAY_MS = 500;

export function ItemDetails({ form, values, listing, uploads }) {
  const item = parseItem(values);
  const [description] = useDebounce(values.itemDescription, DETECTION_DELAY_MS);

  return (
    <>
      <ItemFields
        form={form}
        categories={listing.allowedItems}
        label="What are you storing?"
        hint="Only what this host allows is listed."
      />
      {item && describeItemSize(item) !== '' && (
        <Card title="Will it fit?">
          <SpacePlan space={listing} item={item} />
        </Card>
      )}
      <WarningList warnings={listWeatherWarnings(values.itemCategory, listing)} />
      <FormTextField
        control={form.control}
        name="itemDescription"
        rule={BOOKING_RULES.itemDescription}
        placeholder="What it is, how long you’d store it, and how often you’d visit"
        multiline
      />
      <WarningList warnings={listDescriptionWarnings(description)} />
      <PhotoUploadGrid
        uploads={uploads}
        label="Photos"
        hint="They help the host decide. Only the two of you and Stowhood support see them."
        isOptional
      />
      <MoneyField
        control={form.control}
        name="itemValue"
        rule={BOOKING_RULES.itemValueCents}
        hint="What it would cost to replace everything."
      />
    </>
  );
}
