import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

// The width of a 14-letter word of body text at a font scale of 1.
const MIN_TEXT_WIDTH = 112;

/**
 * A column of text (`children`) between an optional `leading` picture and a `trailing` value, badge
 * or button. React Native breaks a word that is wider than its column, so either one moves to a
 * line of its own if it would leave the text less than MIN_TEXT_WIDTH times the font scale.
 */
export function TextRow({ leading, trailing, style, contentStyle, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      {leading}
      <View style={[styles.content, { flexBasis: MIN_TEXT_WIDTH * fontScale }, contentStyle]}>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  content: { flexGrow: 1, flexShrink: 1 },
});
