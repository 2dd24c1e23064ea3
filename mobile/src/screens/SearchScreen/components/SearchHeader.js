import { formatMatchCount } from '@stowhood/domain/search-rules';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebounce } from 'use-debounce';
import { OfflineBanner } from '../../../components/layout/OfflineBanner';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';
import { SIZES, SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { FilterChips } from '../filters/FilterChips';
import { FiltersSheet } from '../filters/FiltersSheet';
import { useSearchFilters } from '../filters/useSearchFilters';
import { PlaceSearch } from './PlaceSearch';

/** Below the safe area, without the Offline banner. */
export const SEARCH_HEADER_HEIGHT = SPACING.md + SIZES.field + SIZES.touchTarget + 2 * SPACING.xs;

const MAX_FONT_SCALE = 1.25;
// A spinner for every quick response would flicker.
const SPINNER_DELAY_MS = 400;

function describeResults({ results, error }, isOverList) {
  if (!results) return error ? 'Spaces didn’t load' : 'Finding spaces…';
  const pinCount = results.items.length;
  if (pinCount === 0) return 'No spaces in this area';
  const hasHiddenMatches = !isOverList && pinCount < results.matchCount;
  return hasHiddenMatches
    ? `${pinCount} of ${formatMatchCount(results)}`
    : formatMatchCount(results);
}

export function SearchHeader({ area, search, isOverList }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  const filterCount = Object.keys(useSearchFilters().filters).length;
  const [isSlow] = useDebounce(search.isFetching, SPINNER_DELAY_MS);
  const [openLayer, setOpenLayer] = useState(null);
  const closeLayer = () => setOpenLayer(null);
  const resultsText = describeResults(search, isOverList);

  return (
    <View style={[styles.header, isOverList && styles.overList, { paddingTop }]}>
      <View style={styles.pill}>
        <Touchable
          aria-label={['Search for a place', area.title, resultsText].filter(Boolean).join('. ')}
          onPress={() => setOpenLayer('places')}
          style={styles.placeButton}
        >
          {isSlow && search.isFetching ? (
            <ActivityIndicator aria-hidden color={colors.accentText} />
          ) : (
            <Icon name="search" tone="accent" />
          )}
          <View style={styles.titles}>
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {area.title ?? 'Search for a place'}
            </Text>
            <Text
              aria-live="polite"
              variant="caption"
              tone="quiet"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {resultsText}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="options-outline"
          label={filterCount > 0 ? `Filters, ${filterCount} active` : 'Filters'}
          variant={filterCount > 0 ? 'tinted' : 'outlined'}
          badgeCount={filterCount}
          onPress={() => setOpenLayer('filters')}
        />
      </View>
      <FilterChips isFloating={!isOverList} />
      <OfflineBanner />
      <PlaceSearch isVisible={openLayer === 'places'} area={area} onClose={closeLayer} />
      <FiltersSheet isVisible={openLayer === 'filters'} area={area} onClose={closeLayer} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isDark, radii, shadows, sizes, spacing }) => ({
  header: { zIndex: 1, pointerEvents: 'box-none' },
  overList: { backgroundColor: colors.page, pointerEvents: 'auto' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.field,
    marginHorizontal: sizes.tabBarMargin,
    paddingRight: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: isDark ? colors.fieldBorder : colors.hairline,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  placeButton: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
  },
  titles: { flex: 1 },
}));
