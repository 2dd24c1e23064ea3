import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

/** Twice the pin's height, so that its tip is at the center. */
const PLACE_PIN_SIZE = { width: 40, height: 96 };

export function PlacePin() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden {...PLACE_PIN_SIZE} viewBox="0 0 40 96">
      <Ellipse cx={20} cy={48} rx={8} ry={3} fill={colors.shadow} />
      <Path
        d="M20 47C14 38 4 30 4 19a16 16 0 0 1 32 0c0 11-10 19-16 28z"
        fill={colors.accent}
        stroke={colors.onAccent}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={20} cy={19} r={5.5} fill={colors.onAccent} />
    </Svg>
  );
}

export function buildPlaceMarker({ lat, lng }) {
  return { key: 'place', lat, lng, ...PLACE_PIN_SIZE, content: <PlacePin /> };
}
