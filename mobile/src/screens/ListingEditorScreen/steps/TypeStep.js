import { getSuggestedItems } from '@stowhood/domain/item-suggestions';
import { SPACE_FEATURE_LABELS } from '@stowhood/domain/listing-options';
import { ChipGroup } from '../../../components/form/ChipGroup';
import { ChoiceTiles } from '../../../components/form/ChoiceTiles';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import {
  CLIMATE_CONTROL_OPTION,
  SPACE_FEATURE_ICONS,
} from '../../../components/listing/optionIcons';
import { SPACE_TYPE_OPTIONS } from '../../../components/listing/SpaceTypeIcon';
import { Chip } from '../../../components/ui/Chip';
import { hasSuggestedItems } from '../listingForm';

export function TypeStep({ editor }) {
  const { values, setValues } = editor;

  // The allowed items follow the type until the host has changed them.
  function selectSpaceType(spaceType) {
    if (hasSuggestedItems(values)) setValues({ allowedItems: getSuggestedItems(spaceType) });
    setValues({ spaceType });
  }

  return (
    <>
      <ScreenIntro title="What kind of space is it?" />
      <ChoiceTiles
        options={SPACE_TYPE_OPTIONS}
        value={values.spaceType}
        onChange={selectSpaceType}
      />
      <ChipGroup
        label="What does it offer?"
        isOptional
        labels={SPACE_FEATURE_LABELS}
        icons={SPACE_FEATURE_ICONS}
        values={values.features}
        onChange={(features) => setValues({ features })}
      >
        <Chip
          role="checkbox"
          {...CLIMATE_CONTROL_OPTION}
          isSelected={values.climateControlled}
          onPress={() => setValues({ climateControlled: !values.climateControlled })}
        />
      </ChipGroup>
    </>
  );
}
