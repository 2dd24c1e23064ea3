import { assessFit, getEntranceName } from '@stowhood/domain/item-fit';
import { getItemName } from '@stowhood/domain/item-presets';
import { isEnclosedSpace } from '@stowhood/domain/listing-options';
import { formatArea, formatDimensions, formatFeet } from '@stowhood/domain/typed-numbers';
import { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import { getItemShape } from './getItemShape';
import { layOutGoods } from './layOutGoods';
import { layOutPlan } from './layOutPlan';
import { Canvas, DimensionLine, Drawing, Label } from './primitives';
import { GOODS_DRAWINGS } from './shapes';

const GRID_STEPS_FT = [1, 2, 5, 10, 50, 100];
const MIN_GRID_SPACING = 12;
const AREA_LABEL_SIZE = { width: 90, height: 20 };

function buildGridPath({ x, y, width, height }, scale) {
  const stepFt = GRID_STEPS_FT.find((feet) => feet * scale >= MIN_GRID_SPACING) ?? Infinity;
  const spacing = stepFt * scale;
  let path = `M${x} ${y}`;
  for (let offset = spacing; offset < width; offset += spacing)
    path += `M${x + offset} ${y}v${height}`;
  for (let offset = spacing; offset < height; offset += spacing)
    path += `M${x} ${y + offset}h${width}`;
  return path;
}

/** Walls, or a dashed boundary for an open-air space, with a gap for the entrance. */
function Boundary({ plan: { floor, entranceSpan }, isEnclosed }) {
  const { colors } = useTheme();
  const { x, y, width, height } = floor;
  const jambLength = (height - entranceSpan) / 2;
  const entranceStart = `M${x + width} ${y + jambLength}`;
  return (
    <>
      <Path
        d={`${entranceStart}v${entranceSpan}`}
        stroke={colors.accentText}
        strokeWidth={2}
        strokeDasharray="1 5"
        strokeLinecap="round"
      />
      <Path
        d={`${entranceStart}V${y}H${x}v${height}h${width}v${-jambLength}`}
        fill="none"
        stroke={isEnclosed ? colors.quietText : colors.outline}
        strokeWidth={isEnclosed ? 4 : 2}
        strokeDasharray={isEnclosed ? undefined : '8 6'}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

function ItemFootprint({ item, plan: { itemFrame, scale } }) {
  if (!item.itemAreaSqFt) return <Drawing layers={getItemShape(item).top} frame={itemFrame} />;

  const hasFurniture = item.itemCategory === 'furniture';
  return layOutGoods({ frame: itemFrame, scale, hasFurniture }).map(({ name, frame }, index) => (
    <Drawing key={index} layers={GOODS_DRAWINGS[name]} frame={frame} />
  ));
}

function Measurements({ space, plan: { floor, centerY, contentRight } }) {
  return (
    <>
      <DimensionLine x={floor.x} y={22} length={floor.width} />
      <Label x={floor.x + floor.width / 2} y={14}>
        {formatFeet(space.lengthFt)}
      </Label>
      <DimensionLine x={floor.x - 11} y={floor.y} length={floor.height} isVertical />
      <Label transform={`translate(${floor.x - 19} ${centerY}) rotate(-90)`}>
        {formatFeet(space.widthFt)}
      </Label>
      <Label
        tone="accent"
        fontSize={11}
        letterSpacing={1}
        transform={`translate(${contentRight + 11} ${centerY}) rotate(90)`}
      >
        {getEntranceName(space).toUpperCase()}
      </Label>
    </>
  );
}

export function TopView({ space, item }) {
  const { colors } = useTheme();
  const plan = layOutPlan(space, item);
  const { floor, itemFrame } = plan;
  const size = formatDimensions({ widthFt: space.widthFt, lengthFt: space.lengthFt });
  const label = itemFrame
    ? `${getItemName(item)} drawn to scale in the ${size} space`
    : `Plan of the ${size} space`;
  const exceedsFloor =
    itemFrame !== null && assessFit({ ...item, itemHeightFt: null }, space).verdict === 'too_big';
  const hasAreaLabel =
    !itemFrame && floor.width >= AREA_LABEL_SIZE.width && floor.height >= AREA_LABEL_SIZE.height;

  return (
    <Canvas label={label} height={plan.canvasHeight}>
      <Rect {...floor} fill={colors.accentTint} />
      <Path d={buildGridPath(floor, plan.scale)} stroke={colors.accentText} strokeOpacity={0.1} />
      {itemFrame && <ItemFootprint item={item} plan={plan} />}
      <Boundary plan={plan} isEnclosed={isEnclosedSpace(space.spaceType)} />
      {exceedsFloor && (
        <Rect
          {...itemFrame}
          rx={4}
          fill={colors.bad}
          fillOpacity={0.1}
          stroke={colors.bad}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      )}
      {hasAreaLabel && (
        <Label tone="accent" fontSize={16} x={floor.x + floor.width / 2} y={plan.centerY + 6}>
          {formatArea(space.areaSqFt)}
        </Label>
      )}
      <Measurements space={space} plan={plan} />
    </Canvas>
  );
}
