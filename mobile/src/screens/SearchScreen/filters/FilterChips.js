import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { ITEM_CATEGORY_ICONS } from '../../../components/listing/optionIcons';
import { Chip } from '../../../components/ui/Chip';
import { createStyleHook } from '../../../theme/createStyleHook';
import { describeFilter } from './describeFilter';
import { ItemFilterSheet } from './ItemFilterSheet';
import { useSearchFilters } from './useSearchFilters';

const QUICK_FILTERS = {
  spaceType: ['garage'],
  climateControlled: true,
  maxPriceCents: 10_000,
  features: ['lockable'],
};

/** The active filters, each removable, then the item, then shortcuts to common filters. */
export function FilterChips({ isFloating }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const { filters, replaceFilters, updateFilters } = useSearchFilters();
  const [isItemSheetVisible, setIsItemSheetVisible] = useState(false);
  const { item, ...spaceFilters } = filters;
  const quickFilterNames = Object.keys(QUICK_FILTERS).filter((name) => !(name in filters));

  function applyQuickFilter(name) {
    updateFilters({ [name]: QUICK_FILTERS[name] });
    scrollRef.current.scrollTo({ x: 0 });
  }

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
            onPress={() => replaceFilters({})}
          />
        )}
        {Object.keys(spaceFilters).map((name) => (
          <Chip
            key={name}
            label={describeFilter(name, filters)}
            aria-label={`Remove filter: ${describeFilter(name, filters)}`}
            trailingIcon="close"
            isSelected
            isFloating={isFloating}
            onPress={() => updateFilters({ [name]: undefined })}
          />
        ))}
        <Chip
          label={item ? describeFilter('item', filters) : 'What are you storing?'}
          icon={ITEM_CATEGORY_ICONS[item?.itemCategory ?? 'boxes']}
          trailingIcon="chevron-down"
          isSelected={Boolean(item)}
          isFloating={isFloating}
          onPress={() => setIsItemSheetVisible(true)}
        />
        {quickFilterNames.map((name) => (
          <Chip
            key={name}
            label={describeFilter(name, QUICK_FILTERS)}
            isFloating={isFloating}
            onPress={() => applyQuickFilter(name)}
          />
        ))}
      </ScrollView>
      <ItemFilterSheet
        isVisible={isItemSheetVisible}
        item={item}
        onChange={(nextItem) => updateFilters({ item: nextItem })}
        onClose={() => setIsItemSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  chips: { gap: spacing.sm, paddingVertical: spacing.xs, paddingHorizontal: sizes.tabBarMargin },
}));
