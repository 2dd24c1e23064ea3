import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { StoredItemPicker } from '../../../components/items/StoredItemPicker';
import { ITEM_CATEGORY_ICONS } from '../../../components/listing/optionIcons';
import { Chip } from '../../../components/ui/Chip';
import { createStyleHook } from '../../../theme/createStyleHook';
import { describeFilter } from './describeFilter';
import {
  clearFilters,
  removeFilter,
  updateSpaceFilters,
  useSearchFilters,
} from './useSearchFilters';

const QUICK_FILTERS = {
  spaceType: ['garage'],
  climateControlled: true,
  maxPriceCents: 10_000,
  features: ['lockable'],
};

/** The active filters, followed by shortcuts to common ones. */
export function FilterChips({ isFloating }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const { filters, spaceFilters, item } = useSearchFilters();
  const [isItemSheetVisible, setIsItemSheetVisible] = useState(false);
  const quickFilterNames = Object.keys(QUICK_FILTERS).filter((name) => !(name in filters));

  function applyQuickFilter(name) {
    updateSpaceFilters({ [name]: QUICK_FILTERS[name] });
    scrollRef.current.scrollTo({ x: 0 });
  }

  const itemChip = (
    <Chip
      label={item ? describeFilter('item', filters) : 'What are you storing?'}
      icon={ITEM_CATEGORY_ICONS[item?.itemCategory ?? 'boxes']}
      trailingIcon="chevron-down"
      isSelected={Boolean(item)}
      isFloating={isFloating}
      onPress={() => setIsItemSheetVisible(true)}
    />
  );

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {Object.keys(filters).length > 0 && (
          <Chip
            label="Clear"
            aria-label="Clear filters"
            isFloating={isFloating}
            onPress={clearFilters}
          />
        )}
        {item && itemChip}
        {Object.keys(spaceFilters).map((name) => (
          <Chip
            key={name}
            label={describeFilter(name, filters)}
            aria-label={`Remove filter: ${describeFilter(name, filters)}`}
            trailingIcon="close"
            isSelected
            isFloating={isFloating}
            onPress={() => removeFilter(name)}
          />
        ))}
        {!item && itemChip}
        {quickFilterNames.map((name) => (
          <Chip
            key={name}
            label={describeFilter(name, QUICK_FILTERS)}
            isFloating={isFloating}
            onPress={() => applyQuickFilter(name)}
          />
        ))}
      </ScrollView>
      <StoredItemPicker
        isVisible={isItemSheetVisible}
        onClose={() => setIsItemSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  chips: { gap: spacing.sm, paddingVertical: spacing.xs, paddingHorizontal: sizes.tabBarMargin },
}));
