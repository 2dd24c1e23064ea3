import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../ui/Text';

// The width of a 14-letter word of body text at a font scale of 1.
const MIN_TEXT_WIDTH = 112;

/**
 * A column of text (`children`) between an optional `leading` picture and a `trailing` value, badge
 * or button. React Native breaks a word that is wider than its column, so either one moves to a
 * line of its own if it would leave the text less than MIN_TEXT_WIDTH times the font scale.
 * With `isShortText`, the minimum is the text's own width on one line.
 */
export function TextRow({ leading, trailing, isShortText = false, style, contentStyle, children }) {
  const { fontScale } = useWindowDimensions();
  // With a fractional basis, a rounding error against `maxWidth` can stop Yoga from growing it.
  const minTextWidth = Math.round(MIN_TEXT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE));
  const flexBasis = isShortText ? 'auto' : minTextWidth;
  return (
    <View style={[styles.row, style]}>
      {leading}
      <View style={[styles.content, { flexBasis }, contentStyle]}>{children}</View>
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
  // No `flexShrink`: Yoga ignores the basis of a row's only flexible child if it grows and shrinks.
  content: { flexGrow: 1, maxWidth: '100%' },
});
