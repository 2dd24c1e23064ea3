import Svg, { G, Polygon } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '../../../theme/illustrationColors';
import { useTheme } from '../../../theme/useTheme';

const WALL_HEIGHT_FT = 7;
const WALL_THICKNESS_FT = 0.3;
// Small spaces are drawn in a view this wide too, so that they look smaller.
const MIN_VIEW_WIDTH_FT = 22;
const ASPECT_RATIO = 1.3;
const COLOR_NAME_BY_MATERIAL = {
  floor: 'ground',
  wall: 'sky',
  cardboard: 'cardboard',
  fabric: 'foliage',
  wood: 'brick',
  linen: 'wall',
  glass: 'window',
  rubber: 'ink',
};

function projectIsometric([x, y, z]) {
  return [(x - y) * Math.cos(Math.PI / 6), (x + y) / 2 - z];
}

function formatPoints(corners) {
  return corners.map((corner) => projectIsometric(corner).join(',')).join(' ');
}

/** An isometric room of `widthFt` by `lengthFt` that holds `blocks` (see sizeGuideOptions). */
export function SizeDrawing({ widthFt, lengthFt, blocks, width }) {
  const { scheme } = useTheme();
  const thickness = WALL_THICKNESS_FT;
  const roomBlocks = [
    { position: [0, 0, -thickness], size: [widthFt, lengthFt, thickness], material: 'floor' },
    { position: [0, -thickness, 0], size: [widthFt, thickness, WALL_HEIGHT_FT], material: 'wall' },
    { position: [-thickness, 0, 0], size: [thickness, lengthFt, WALL_HEIGHT_FT], material: 'wall' },
  ];

  const [centerX, centerY] = projectIsometric([widthFt / 2, lengthFt / 2, WALL_HEIGHT_FT / 2]);
  const roomHeight = (widthFt + lengthFt) / 2 + WALL_HEIGHT_FT + 1;
  const viewWidth = Math.max(MIN_VIEW_WIDTH_FT, roomHeight * ASPECT_RATIO);
  const viewHeight = viewWidth / ASPECT_RATIO;
  const viewBox = [centerX - viewWidth / 2, centerY - viewHeight / 2, viewWidth, viewHeight];

  return (
    <Svg aria-hidden width={width} height={width / ASPECT_RATIO} viewBox={viewBox.join(' ')}>
      {roomBlocks.map((block, index) => (
        <Block key={index} {...block} palette={ILLUSTRATION_COLORS[scheme]} />
      ))}
      {blocks.map((block, index) => (
        <Block key={index} {...block} palette={ILLUSTRATION_COLORS.light} />
      ))}
    </Svg>
  );
}

function Block({ position: [x, y, z], size: [width, length, height], material, palette }) {
  const [farX, farY, topZ] = [x + width, y + length, z + height];
  const nearEdge = [
    [farX, farY, topZ],
    [farX, farY, z],
  ];
  const outline = [
    [x, y, topZ],
    [farX, y, topZ],
    [farX, y, z],
    [farX, farY, z],
    [x, farY, z],
    [x, farY, topZ],
  ];
  return (
    <G fill={palette.ink}>
      <Polygon points={formatPoints(outline)} fill={palette[COLOR_NAME_BY_MATERIAL[material]]} />
      <Polygon points={formatPoints([...nearEdge, [x, farY, z], [x, farY, topZ]])} opacity={0.1} />
      <Polygon points={formatPoints([...nearEdge, [farX, y, z], [farX, y, topZ]])} opacity={0.22} />
    </G>
  );
}
