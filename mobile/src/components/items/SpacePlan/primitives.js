import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { ITEM_COLORS } from '../../../theme/itemColors';
import { useTheme } from '../../../theme/useTheme';
import { CANVAS_WIDTH } from './layOutPlan';

/** An image CANVAS_WIDTH by `height` units, scaled to the available width. */
export function Canvas({ label, height, children }) {
  return (
    <View accessible role="img" aria-label={label} style={{ aspectRatio: CANVAS_WIDTH / height }}>
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

/** Stretches the `layers` of a drawing from shapes.js over `frame`. */
export function Drawing({ layers, frame: { x, y, width, height } }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${width / 100} ${height / 100})`}>
      {layers.map(([color, path], index) => (
        <Path key={index} d={path} fill={ITEM_COLORS[color]} />
      ))}
    </G>
  );
}

export function Label({ tone = 'quiet', ...textProps }) {
  const { fonts, tones } = useTheme();
  return (
    <SvgText
      fill={tones[tone].foreground}
      fontFamily={fonts.semibold}
      fontSize={13}
      textAnchor="middle"
      {...textProps}
    />
  );
}

/** A line with end ticks that runs `length` to the right of `x`, `y`, or down when `isVertical`. */
export function DimensionLine({ x, y, length, isVertical = false }) {
  const { colors } = useTheme();
  const path = isVertical
    ? `M${x - 3} ${y}h6m-3 0v${length}m-3 0h6`
    : `M${x} ${y - 3}v6m0 -3h${length}m0 -3v6`;
  return <Path d={path} fill="none" stroke={colors.outline} />;
}
