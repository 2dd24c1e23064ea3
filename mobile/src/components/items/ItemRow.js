import { describeItemSize, getItemName } from '@stowhood/domain/item-presets';
import { FactRow } from '../listing/FactRow';
import { ITEM_CATEGORY_ICONS } from '../listing/optionIcons';

export function ItemRow({ item }) {
  return (
    <FactRow
      icon={ITEM_CATEGORY_ICONS[item.itemCategory]}
      label={getItemName(item)}
      detail={describeItemSize(item)}
    />
  );
}
