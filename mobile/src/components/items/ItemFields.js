import { isSizedByCount, ITEM_SIDE_KEYS } from '@stowhood/domain/item-presets';
import { ITEM_CATEGORIES, ITEM_CATEGORY_LABELS } from '@stowhood/domain/listing-options';
import { useController } from 'react-hook-form';
import { ChoiceTiles } from '../form/ChoiceTiles';
import { ITEM_CATEGORY_ICONS } from '../listing/optionIcons';
import { MeasurementFields } from './MeasurementFields';
import { ObjectCountFields } from './ObjectCountFields';

/**
 * A choice among `categories`, then that category's size fields. `form` holds the values of
 * `toItemValues`. Other props go to the category's Field.
 */
export function ItemFields({ form, categories = ITEM_CATEGORIES, ...fieldProps }) {
  const { field, fieldState } = useController({ control: form.control, name: 'itemCategory' });
  const SizeFields = isSizedByCount(field.value) ? ObjectCountFields : MeasurementFields;
  const options = categories.map((value) => ({
    value,
    label: ITEM_CATEGORY_LABELS[value],
    icon: ITEM_CATEGORY_ICONS[value],
  }));

  function selectCategory(category) {
    if (category === field.value) return;
    ITEM_SIDE_KEYS.forEach((key) => form.setValue(key, ''));
    form.clearErrors(ITEM_SIDE_KEYS);
    field.onChange(category);
  }

  return (
    <>
      <ChoiceTiles
        options={options}
        value={field.value}
        onChange={selectCategory}
        error={fieldState.error?.message}
        {...fieldProps}
      />
      {field.value && <SizeFields form={form} category={field.value} />}
    </>
  );
}
