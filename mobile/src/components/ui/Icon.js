import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../theme/useTheme';

/** A decorative Ionicons glyph, hidden from screen readers. `color` overrides `tone`. */
export function Icon({ name, size = 20, tone = 'default', color, style }) {
  const { tones } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? tones[tone].foreground}
      style={style}
    />
  );
}
