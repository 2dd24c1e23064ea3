import { formatMatchCount } from '@stowhood/domain/search-rules';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useSearchSummary } from '../../../api/search';
import { SubmitBar } from '../../../components/form/SubmitBar';
import { Sheet } from '../../../components/overlay/Sheet';
import { Button } from '../../../components/ui/Button';
import { SPACING } from '../../../theme/tokens';
import { buildSearchParams } from '../buildSearchParams';
import { FilterFields } from './FilterFields';
import { mergeFilters, useSearchFilters } from './useSearchFilters';

const COUNT_DEBOUNCE_MS = 150;

function describeCount(summary) {
  if (!summary) return 'Show spaces';
  return summary.matchCount === 0 ? 'No matches here' : `Show ${formatMatchCount(summary)}`;
}

/** Edits a draft of the filters, with a live count. Closing it without the main button discards it. */
export function FiltersSheet({ isVisible, area, onClose }) {
  const { filters, replaceFilters } = useSearchFilters();
  const [editedFilters, setEditedFilters] = useState(null);
  const draft = editedFilters ?? filters;
  const [countedDraft] = useDebounce(draft, COUNT_DEBOUNCE_MS);
  const { data: summary } = useSearchSummary(buildSearchParams(area, countedDraft), {
    enabled: isVisible,
  });

  function applyDraft() {
    replaceFilters(draft);
    onClose();
  }

  return (
    <Sheet
      title="Filters"
      isVisible={isVisible}
      onClose={onClose}
      onClosed={() => setEditedFilters(null)}
      contentStyle={{ gap: SPACING.xl }}
      footer={
        <SubmitBar
          label={describeCount(summary)}
          onPress={applyDraft}
          leading={
            <Button
              label="Clear all"
              variant="quiet"
              isDisabled={Object.keys(draft).length === 0}
              onPress={() => setEditedFilters({})}
            />
          }
        />
      }
    >
      <FilterFields
        filters={draft}
        priceHistogram={summary?.priceHistogram}
        onChange={(changes) => setEditedFilters(mergeFilters(draft, changes))}
      />
    </Sheet>
  );
}
