import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { formatPrice } from '@stowhood/domain/money';
import { View } from 'react-native';
import { Divider } from '../../../components/ui/Divider';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

const PLOT_HEIGHT = 128;
const AXIS_LABEL_HEIGHT = 16;
const MIN_AXIS_CENTS = 1000;
const AXIS_MULTIPLES = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];

/** The smallest round amount that is at least `cents`. */
function computeAxisMaximum(cents) {
  const magnitude = 10 ** Math.floor(Math.log10(cents));
  return magnitude * AXIS_MULTIPLES.find((multiple) => multiple * magnitude >= cents);
}

/** A bar for each of `months`, which is `[{ month: 'yyyy-MM', amountCents }]`. */
export function EarningsChart({ months }) {
  const styles = useStyles();
  const amounts = months.map(({ amountCents }) => amountCents);
  const axisCents = computeAxisMaximum(Math.max(MIN_AXIS_CENTS, ...amounts));
  const ticks = [axisCents, axisCents / 2, 0];
  const labelProps = { variant: 'caption', tone: 'quiet', allowFontScaling: false };

  return (
    <View style={styles.chart}>
      <View style={styles.plot}>
        <View style={styles.grid}>
          {ticks.map((cents) => (
            <Divider key={cents} />
          ))}
        </View>
        {months.map(({ month, amountCents }) => (
          <View
            key={month}
            accessible
            role="img"
            aria-label={`${formatCalendarDate(`${month}-01`, 'MMMM')}: ${formatPrice(amountCents)}`}
            style={styles.column}
          >
            <View style={[styles.bar, { height: (PLOT_HEIGHT * amountCents) / axisCents }]} />
            <Text {...labelProps}>{formatCalendarDate(`${month}-01`, 'MMMMM')}</Text>
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {ticks.map((cents) => (
          <Text key={cents} {...labelProps}>
            {formatPrice(cents)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  chart: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  plot: { flex: 1, flexDirection: 'row', height: PLOT_HEIGHT + spacing.sm + AXIS_LABEL_HEIGHT },
  grid: {
    position: 'absolute',
    width: '100%',
    height: PLOT_HEIGHT,
    justifyContent: 'space-between',
  },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  bar: {
    width: '64%',
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.accent,
  },
  axis: {
    height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT,
    marginTop: -AXIS_LABEL_HEIGHT / 2,
    justifyContent: 'space-between',
  },
}));
