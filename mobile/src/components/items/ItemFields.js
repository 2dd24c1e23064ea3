import { isSizedByCount, ITEM_SIDE_KEYS } from '@stowhood/domain/item-presets';
import { ITEM_CATEGORIES, ITEM_CATEGORY_LABELS } from '@stowhood/domain/listing-options';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceTiles } from '../form/ChoiceTiles';
import { SelectButton } from '../form/SelectButton';
import { ITEM_CATEGORY_ICONS } from '../listing/optionIcons';
import { MeasurementFields } from './MeasurementFields';
import { ObjectCountFields } from './ObjectCountFields';

/**
 * A choice among `categories`, then that category's size fields. `form` holds the values of
 * `toItemValues`. With `isCollapsible`, a chosen category shrinks to one row. Other props go to the
 * category's Field.
 */
export function ItemFields({
  form,
  categories = ITEM_CATEGORIES,
  isCollapsible = false,
  ...fieldProps
}) {
  const [isChangingCategory, setIsChangingCategory] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'itemCategory' });
  const isCollapsed = isCollapsible && Boolean(field.value) && !isChangingCategory;
  const SizeFields = isSizedByCount(field.value) ? ObjectCountFields : MeasurementFields;
  const options = categories.map((value) => ({
    value,
    label: ITEM_CATEGORY_LABELS[value],
    icon: ITEM_CATEGORY_ICONS[value],
  }));

  function selectCategory(category) {
    setIsChangingCategory(false);
    if (category === field.value) return;
    ITEM_SIDE_KEYS.forEach((key) => form.setValue(key, ''));
    form.clearErrors(ITEM_SIDE_KEYS);
    field.onChange(category);
  }

  return (
    <>
      {isCollapsed ? (
        <SelectButton
          label="Item type"
          icon={ITEM_CATEGORY_ICONS[field.value]}
          value={ITEM_CATEGORY_LABELS[field.value]}
          onPress={() => setIsChangingCategory(true)}
        />
      ) : (
        <ChoiceTiles
          options={options}
          value={field.value}
          onChange={selectCategory}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
      {field.value && <SizeFields form={form} category={field.value} />}
    </>
  );
}
