import { formatAmount } from '@stowhood/domain/money';
import { View } from 'react-native';
import { useShareEarningsCsv } from '../../../api/payouts';
import { showToast } from '../../../components/overlay/Toast';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { EarningsChart } from './EarningsChart';

export function YearCard({ earnings: { year, years, yearCents, months }, onSelectYear }) {
  const styles = useStyles();
  const shareCsv = useShareEarningsCsv();

  function exportYear() {
    shareCsv.mutate(year, { onError: ({ message }) => showToast(message, { tone: 'bad' }) });
  }

  return (
    <Card>
      <View accessible>
        <Text variant="small" tone="quiet">
          Paid in {year}
        </Text>
        <Text variant="headline">{formatAmount(yearCents)}</Text>
      </View>
      <EarningsChart months={months} />
      {years.length > 1 && (
        <View role="radiogroup" aria-label="Year" style={styles.years}>
          {years.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={String(option)}
              isSelected={option === year}
              onPress={() => onSelectYear(option)}
            />
          ))}
        </View>
      )}
      <Button
        label={`Export ${year} as CSV`}
        icon="download-outline"
        variant="secondary"
        size="small"
        isDisabled={yearCents === 0}
        isLoading={shareCsv.isPending}
        onPress={exportYear}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  years: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
