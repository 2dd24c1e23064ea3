import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { describeExpiry, formatCardName, getCardBrand } from './cardLabels';

/** A ListRow for a saved `card`. Other props go to the row. */
export function CardRow({ card, ...rowProps }) {
  const styles = useStyles();
  return (
    <ListRow
      leading={
        <View aria-hidden style={styles.mark}>
          <Text variant="captionLabel" tone="accent" allowFontScaling={false}>
            {getCardBrand(card.brand).abbreviation}
          </Text>
        </View>
      }
      title={formatCardName(card)}
      subtitle={describeExpiry(card)}
      {...rowProps}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  mark: {
    width: 46,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.accentTint,
  },
}));
