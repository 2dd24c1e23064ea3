import { formatFeet } from '@stowhood/domain/typed-numbers';
import { Circle, Path, Rect } from 'react-native-svg';
import { ITEM_COLORS } from '../../../theme/itemColors';
import { useTheme } from '../../../theme/useTheme';
import { getItemShape } from './getItemShape';
import { CANVAS_WIDTH } from './layOutPlan';
import { Canvas, DimensionLine, Drawing, Label } from './primitives';

const WALL_X = 78;
const ITEM_X = WALL_X + 14;
const MAX_ITEM_WIDTH = 150;
const MAX_CONTENT_HEIGHT = 84;
const LINTEL_HEIGHT = 14;
const WHEEL_RADIUS_FT = 1.15;
// Keeps the two wheels of a short trailer apart.
const MAX_WHEEL_RADIUS_PER_SPACING = 0.48;

function Wheels({ positions, frame, scale }) {
  const centers = positions.map((position) => frame.x + (frame.width * position) / 100);
  const spacing = centers[1] - centers[0];
  const radius = Math.min(WHEEL_RADIUS_FT * scale, spacing * MAX_WHEEL_RADIUS_PER_SPACING);
  return centers.map((centerX) => (
    <Circle
      key={centerX}
      cx={centerX}
      cy={frame.y + frame.height - radius}
      r={radius * 0.72}
      fill={ITEM_COLORS.shellShade}
      stroke={ITEM_COLORS.tire}
      strokeWidth={radius * 0.56}
    />
  ));
}

/** The item in profile in front of `limit`, which comes from `findHeightLimit`. */
export function SideView({ item, limit }) {
  const { colors, tones } = useTheme();
  const { itemLengthFt, itemHeightFt } = item;
  const shape = getItemShape(item);
  const tallestFt = Math.max(itemHeightFt, limit.heightFt);
  const scale = Math.min(MAX_ITEM_WIDTH / itemLengthFt, MAX_CONTENT_HEIGHT / tallestFt);
  const groundY = LINTEL_HEIGHT + Math.max(tallestFt * scale, MAX_CONTENT_HEIGHT / 2);
  const limitY = groundY - limit.heightFt * scale;
  const height = itemHeightFt * scale;
  const frame = { x: ITEM_X, y: groundY - height, width: itemLengthFt * scale, height };
  const itemRight = frame.x + frame.width;
  const isTooTall = itemHeightFt > limit.heightFt;
  const tone = isTooTall ? 'bad' : 'accent';

  return (
    <Canvas
      label={`${formatFeet(itemHeightFt)} high, against a ${limit.name} of ${formatFeet(limit.heightFt)}`}
      height={groundY + 2}
    >
      <Rect y={limitY} width={WALL_X} height={groundY - limitY} fill={colors.accentTint} />
      <Rect y={2} width={WALL_X} height={limitY - 2} rx={2} fill={colors.fieldBorder} />
      <Label tone="accent" fontSize={10} letterSpacing={1} x={WALL_X / 2} y={groundY - 23}>
        {limit.name.toUpperCase()}
      </Label>
      <Label tone="accent" x={WALL_X / 2} y={groundY - 8}>
        {formatFeet(limit.heightFt)}
      </Label>
      <Drawing layers={shape.side} frame={frame} />
      <Wheels positions={shape.wheels} frame={frame} scale={scale} />
      {isTooTall && <Rect {...frame} height={limitY - frame.y} fill={colors.bad} opacity={0.25} />}
      <Path
        d={`M${WALL_X} ${limitY}H${itemRight}`}
        stroke={tones[tone].foreground}
        strokeWidth={1.5}
        strokeDasharray="5 4"
      />
      <Path d={`M0 ${groundY + 1}H${CANVAS_WIDTH}`} stroke={colors.fieldBorder} strokeWidth={2} />
      <DimensionLine x={itemRight + 8} y={frame.y} length={height} isVertical />
      <Label
        tone={isTooTall ? 'bad' : 'quiet'}
        textAnchor="start"
        x={itemRight + 14}
        y={Math.min(frame.y + height / 2 + 5, groundY - 4)}
      >
        {formatFeet(itemHeightFt)}
      </Label>
    </Canvas>
  );
}
