import {
  ACCESS_METHOD_LABELS,
  ACCESS_TYPE_LABELS,
  ACCESS_TYPES,
} from '@stowhood/domain/listing-options';
import { LISTING_RULES } from '@stowhood/domain/listing-rules';
import { ChipGroup } from '../../../components/form/ChipGroup';
import { ChoiceTiles } from '../../../components/form/ChoiceTiles';
import { FormTextField } from '../../../components/form/FormTextField';
import { ACCESS_METHOD_ICONS, ACCESS_TYPE_ICONS } from '../../../components/listing/optionIcons';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { PublicTextField } from './PublicTextField';
import { DEFAULT_ACCESS_HOURS, WeeklyHours } from './WeeklyHours';

const ACCESS_TYPE_OPTIONS = ACCESS_TYPES.map((value) => ({
  value,
  label: ACCESS_TYPE_LABELS[value],
  icon: ACCESS_TYPE_ICONS[value],
}));

export function AccessFields({ editor }) {
  const { control, values, setValues } = editor;

  function selectAccessType(accessType) {
    const needsHours = accessType === 'scheduled' && values.accessHours.length === 0;
    setValues({ accessType, accessHours: needsHours ? DEFAULT_ACCESS_HOURS : values.accessHours });
  }

  function selectAccessMethod(methods) {
    setValues({ accessMethod: methods.find((method) => method !== values.accessMethod) ?? null });
  }

  return (
    <>
      <ChoiceTiles
        label="When can renters visit?"
        options={ACCESS_TYPE_OPTIONS}
        value={values.accessType}
        onChange={selectAccessType}
      />
      {values.accessType === 'scheduled' && (
        <WeeklyHours
          accessHours={values.accessHours}
          onChange={(accessHours) => setValues({ accessHours })}
        />
      )}
      <ChipGroup
        label="How do they get in?"
        isOptional
        labels={ACCESS_METHOD_LABELS}
        icons={ACCESS_METHOD_ICONS}
        values={[values.accessMethod]}
        onChange={selectAccessMethod}
      />
      <PublicTextField
        editor={editor}
        name="accessNotes"
        placeholder="Paved alley, easy to back a trailer into."
        hint="Shown on your listing."
        isOptional
        multiline
      />
      <Card>
        <Badge label="Never public" icon="lock-closed" tone="good" />
        <FormTextField
          control={control}
          name="accessInstructions"
          rule={LISTING_RULES.accessInstructions}
          placeholder="The gate code, or where to pick up the key."
          hint="Only for renters who have paid."
          isOptional
          multiline
        />
      </Card>
    </>
  );
}
