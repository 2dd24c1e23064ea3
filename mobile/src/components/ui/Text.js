import { Text as NativeText } from 'react-native';
import { useTheme } from '../../theme/useTheme';

export const MAX_FONT_SCALE = 2;
// At this size, a bold 14-letter word still fits between the gutters of a 320-point screen.
const MAX_SCALED_FONT_SIZE = 34;

/**
 * `variant`: display 32, tabTitle 28, title 26, headline 22, subtitle 18, heading 16/700,
 * label 16/600, body 16, smallLabel 14/600, small 14, captionLabel 12/600, caption 12.
 * `tone`: default, quiet, accent, good, caution, bad, onAccent, onInverse, onScrim.
 */
export function Text({ variant = 'body', tone = 'default', align, style, ...textProps }) {
  const theme = useTheme();
  const typography = theme.text[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography.fontSize)}
      style={[typography, { color: theme.tones[tone].foreground, textAlign: align }, style]}
      {...textProps}
    />
  );
}
