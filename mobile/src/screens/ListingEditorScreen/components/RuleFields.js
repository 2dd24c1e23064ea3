import { allowsVehicles, findAllowedItemsWarning } from '@stowhood/domain/item-suggestions';
import {
  ITEM_CATEGORIES,
  ITEM_CATEGORY_LABELS,
  VEHICLE_CONDITION_LABELS,
} from '@stowhood/domain/listing-options';
import { ChipGroup } from '../../../components/form/ChipGroup';
import { ChoiceTiles } from '../../../components/form/ChoiceTiles';
import { ITEM_CATEGORY_ICONS } from '../../../components/listing/optionIcons';
import { Notice } from '../../../components/ui/Notice';
import { hasSuggestedItems } from '../listingForm';
import { PublicTextField } from './PublicTextField';

const ITEM_OPTIONS = ITEM_CATEGORIES.map((value) => ({
  value,
  label: ITEM_CATEGORY_LABELS[value],
  icon: ITEM_CATEGORY_ICONS[value],
}));

export function RuleFields({ editor }) {
  const { values, setValues } = editor;
  const question = findAllowedItemsWarning(values);

  return (
    <>
      <ChoiceTiles
        label="What can be stored?"
        hint={
          values.spaceType &&
          hasSuggestedItems(values) &&
          'Suggested for your space. It’s your call.'
        }
        options={ITEM_OPTIONS}
        isMultiple
        value={values.allowedItems}
        onChange={(allowedItems) => setValues({ allowedItems })}
      />
      {question && <Notice tone="caution" message={question} />}
      {allowsVehicles(values) && (
        <ChipGroup
          label="Vehicles, boats and RVs"
          isOptional
          hint="Renters must accept the conditions you pick."
          labels={VEHICLE_CONDITION_LABELS}
          values={values.vehicleConditions}
          onChange={(vehicleConditions) => setValues({ vehicleConditions })}
        />
      )}
      <PublicTextField
        editor={editor}
        name="houseRules"
        placeholder="No repairs on site. Please close the gate behind you."
        isOptional
        multiline
      />
    </>
  );
}
