import { ACCESS_TYPE_LABELS, SPACE_FEATURE_LABELS } from '@stowhood/domain/listing-options';
import { useState } from 'react';
import { ChipGroup } from '../../../components/form/ChipGroup';
import { ChoiceTiles } from '../../../components/form/ChoiceTiles';
import { Field } from '../../../components/form/Field';
import { SelectButton } from '../../../components/form/SelectButton';
import { StoredItemPicker } from '../../../components/items/StoredItemPicker';
import {
  ACCESS_TYPE_ICONS,
  CLIMATE_CONTROL_OPTION,
  ITEM_CATEGORY_ICONS,
  SPACE_FEATURE_ICONS,
} from '../../../components/listing/optionIcons';
import { SPACE_TYPE_OPTIONS } from '../../../components/listing/SpaceTypeIcon';
import { Chip } from '../../../components/ui/Chip';
import { describeFilter } from './describeFilter';
import { PriceFilter } from './PriceFilter';
import { SizeGuide } from './SizeGuide';

/** One control for each filter. `onChange` receives the filters that changed. */
export function FilterFields({ filters, priceHistogram, onChange }) {
  const [isItemSheetVisible, setIsItemSheetVisible] = useState(false);
  return (
    <>
      <PriceFilter
        histogram={priceHistogram}
        maxPriceCents={filters.maxPriceCents}
        onChange={(maxPriceCents) => onChange({ maxPriceCents })}
      />
      <SizeGuide
        minAreaSqFt={filters.minAreaSqFt}
        onChange={(minAreaSqFt) => onChange({ minAreaSqFt })}
      />
      <ChoiceTiles
        label="Type of space"
        isMultiple
        options={SPACE_TYPE_OPTIONS}
        value={filters.spaceType ?? []}
        onChange={(spaceType) => onChange({ spaceType })}
      />
      <Field label="What you’re storing">
        <SelectButton
          label="What you’re storing"
          icon={ITEM_CATEGORY_ICONS[filters.item?.itemCategory]}
          value={filters.item && describeFilter('item', filters)}
          placeholder="Anything"
          onPress={() => setIsItemSheetVisible(true)}
        />
      </Field>
      <ChipGroup
        label="Access"
        labels={ACCESS_TYPE_LABELS}
        icons={ACCESS_TYPE_ICONS}
        values={filters.accessType}
        onChange={(accessType) => onChange({ accessType })}
      />
      <ChipGroup
        label="Features"
        labels={SPACE_FEATURE_LABELS}
        icons={SPACE_FEATURE_ICONS}
        values={filters.features}
        onChange={(features) => onChange({ features })}
      >
        <Chip
          {...CLIMATE_CONTROL_OPTION}
          role="checkbox"
          isSelected={filters.climateControlled}
          onPress={() => onChange({ climateControlled: !filters.climateControlled })}
        />
      </ChipGroup>
      <StoredItemPicker
        isVisible={isItemSheetVisible}
        onClose={() => setIsItemSheetVisible(false)}
      />
    </>
  );
}
