import { ITEM_CATEGORIES, ITEM_CATEGORY_LABELS } from '@stowhood/domain/listing-options';
import { ChoiceTiles } from '../../../components/form/ChoiceTiles';
import { ITEM_CATEGORY_ICONS } from '../../../components/listing/optionIcons';
import { Sheet } from '../../../components/overlay/Sheet';
import { Button } from '../../../components/ui/Button';

const CATEGORY_OPTIONS = ITEM_CATEGORIES.map((value) => ({
  value,
  label: ITEM_CATEGORY_LABELS[value],
  icon: ITEM_CATEGORY_ICONS[value],
}));

/** `onChange` receives the chosen item, or undefined for none. */
export function ItemFilterSheet({ isVisible, item, onChange, onClose }) {
  function selectItem(nextItem) {
    onChange(nextItem);
    onClose();
  }

  return (
    <Sheet title="What are you storing?" isVisible={isVisible} onClose={onClose}>
      <ChoiceTiles
        hint="You’ll see only the spaces that allow it."
        options={CATEGORY_OPTIONS}
        value={item?.itemCategory}
        onChange={(itemCategory) => selectItem({ itemCategory })}
      />
      {item && (
        <Button label="Anything" variant="secondary" onPress={() => selectItem(undefined)} />
      )}
    </Sheet>
  );
}
