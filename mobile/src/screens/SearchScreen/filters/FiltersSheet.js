import { formatMatchCount } from '@stowhood/domain/search-rules';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useSearchSummary } from '../../../api/search';
import { SubmitBar } from '../../../components/form/SubmitBar';
import { Sheet } from '../../../components/overlay/Sheet';
import { Button } from '../../../components/ui/Button';
import { clearStoredItem } from '../../../session/storedItemStore';
import { SPACING } from '../../../theme/tokens';
import { buildSearchParams } from '../buildSearchParams';
import { setSpaceFilters } from '../searchStore';
import { FilterFields } from './FilterFields';
import { mergeFilters, useSearchFilters } from './useSearchFilters';

const COUNT_DEBOUNCE_MS = 150;

function describeCount(summary) {
  if (!summary) return 'Show spaces';
  return summary.matchCount === 0 ? 'No matches here' : `Show ${formatMatchCount(summary)}`;
}

/** Edits a draft of the space filters, with a live count. Only the main button applies it. */
export function FiltersSheet({ isVisible, area, onClose }) {
  const { spaceFilters, item: storedItem } = useSearchFilters();
  const [editedFilters, setEditedFilters] = useState(null);
  const [clearedItem, setClearedItem] = useState(null);
  const draft = editedFilters ?? spaceFilters;
  const item = storedItem === clearedItem ? null : storedItem;
  const [countedDraft] = useDebounce(draft, COUNT_DEBOUNCE_MS);
  const { data: summary } = useSearchSummary(buildSearchParams(area, { ...countedDraft, item }), {
    enabled: isVisible,
  });

  function clearDraft() {
    setEditedFilters({});
    setClearedItem(storedItem);
  }

  function applyDraft() {
    setSpaceFilters(draft);
    if (!item) clearStoredItem();
    onClose();
  }

  function discardDraft() {
    setEditedFilters(null);
    setClearedItem(null);
  }

  return (
    <Sheet
      title="Filters"
      isVisible={isVisible}
      onClose={onClose}
      onClosed={discardDraft}
      contentStyle={{ gap: SPACING.xl }}
      footer={
        <SubmitBar
          label={describeCount(summary)}
          onPress={applyDraft}
          leading={
            <Button
              label="Clear all"
              variant="quiet"
              isDisabled={!item && Object.keys(draft).length === 0}
              onPress={clearDraft}
            />
          }
        />
      }
    >
      <FilterFields
        filters={{ ...draft, item }}
        priceHistogram={summary?.priceHistogram}
        onChange={(changes) => setEditedFilters(mergeFilters(draft, changes))}
      />
    </Sheet>
  );
}
