import { formatAmount } from '@stowhood/domain/money';
import { useState } from 'react';
import { View } from 'react-native';
import { useEarnings, useShareEarningsCsv } from '../../../api/payouts';
import { showToast } from '../../../components/overlay/Toast';
import { QueryState } from '../../../components/layout/QueryState';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { SkeletonList } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { EarningsChart } from './EarningsChart';

export function YearCard({ currentYear, years }) {
  const styles = useStyles();
  const [selectedYear, setSelectedYear] = useState(currentYear);
  // The current year shares the screen's query, so it stays available offline.
  const query = useEarnings(selectedYear === currentYear ? undefined : selectedYear);

  return (
    <Card>
      {years.length > 1 && (
        <View role="radiogroup" aria-label="Year" style={styles.years}>
          {years.map((year) => (
            <Chip
              key={year}
              role="radio"
              label={String(year)}
              isSelected={year === selectedYear}
              onPress={() => setSelectedYear(year)}
            />
          ))}
        </View>
      )}
      <QueryState query={query} skeleton={<SkeletonList count={1} />}>
        {(earnings) => <YearSummary earnings={earnings} />}
      </QueryState>
    </Card>
  );
}

function YearSummary({ earnings: { year, yearCents, months } }) {
  const shareCsv = useShareEarningsCsv();

  function exportYear() {
    shareCsv.mutate(year, { onError: ({ message }) => showToast(message, { tone: 'bad' }) });
  }

  return (
    <>
      <View accessible>
        <Text variant="small" tone="quiet">
          Paid in {year}
        </Text>
        <Text variant="headline">{formatAmount(yearCents)}</Text>
      </View>
      <EarningsChart months={months} />
      <Button
        label={`Export ${year} as CSV`}
        icon="download-outline"
        variant="secondary"
        size="small"
        isDisabled={yearCents === 0}
        isLoading={shareCsv.isPending}
        onPress={exportYear}
      />
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  years: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
