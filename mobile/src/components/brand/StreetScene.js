import { LOGO_PATH } from '@stowhood/domain/logo';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '../../theme/illustrationColors';
import { useTheme } from '../../theme/useTheme';

export const SCENE_SIZE = { width: 390, height: 240 };

/** A street with an open garage full of boxes, and a camper in the next driveway. */
export function StreetScene() {
  const theme = useTheme();
  const colors = { ...ILLUSTRATION_COLORS[theme.scheme], accent: theme.colors.accent };
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE_SIZE.width} ${SCENE_SIZE.height}`}
      preserveAspectRatio="xMidYMax meet"
    >
      <Backdrop colors={colors} />
      <Tree x={262} y={138} radius={30} colors={colors} />
      <Townhouse colors={colors} />
      <Garage colors={colors} />
      <Tree x={4} y={176} radius={24} colors={colors} />
      <Camper colors={colors} />
      <Path
        d={LOGO_PATH}
        fill={theme.colors.accentText}
        fillRule="evenodd"
        transform="translate(144 8) scale(1.25)"
      />
      <Rect x={-400} y={230} width={1190} height={10} fill={colors.ground} />
    </Svg>
  );
}

function Backdrop({ colors }) {
  return (
    <G>
      <Circle cx={322} cy={44} r={24} fill={colors.sun} />
      <Path d="M276 72a10 10 0 0 1 3-20 15 15 0 0 1 28-3 12 12 0 0 1 9 23z" fill={colors.cloud} />
      <Path d="M58 46a8 8 0 0 1 2-16 12 12 0 0 1 23-2 9 9 0 0 1 6 18z" fill={colors.cloud} />
      <Path
        d="M-120 230v-70h50v-30h44v20h40v-30h84v-14h40v54h160v-44l22-16 22 16v22h14v-34h44v40h50v20h60v66z"
        fill={colors.skyline}
      />
    </G>
  );
}

function Tree({ x, y, radius, colors }) {
  return (
    <G>
      <Circle
        cx={x + radius * 0.45}
        cy={y + radius * 0.45}
        r={radius * 0.8}
        fill={colors.foliageShade}
      />
      <Circle cx={x} cy={y} r={radius} fill={colors.foliage} />
      <Path
        d={`M${x + 3} 230V${y}m0 16l9-9`}
        stroke={colors.ink}
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}

function Townhouse({ colors }) {
  const windows = [
    [38, 104],
    [72, 104],
    [38, 144],
    [72, 144],
    [72, 186],
  ];
  return (
    <G>
      <Rect x={26} y={88} width={80} height={142} fill={colors.brick} />
      <Rect x={21} y={80} width={90} height={11} rx={3} fill={colors.brickShade} />
      {windows.map(([x, y]) => (
        <G key={`${x},${y}`}>
          <Rect x={x} y={y} width={22} height={26} rx={3} fill={colors.lamplight} />
          <Path d={`M${x} ${y + 13}h22m-24 14h26`} stroke={colors.brickShade} strokeWidth={2.5} />
        </G>
      ))}
      <Path d="M38 230v-33a11 11 0 0 1 22 0v33z" fill={colors.roof} />
      <Circle cx={55} cy={212} r={1.6} fill={colors.lamplight} />
    </G>
  );
}

function Garage({ colors }) {
  return (
    <G>
      <Path d="M118 230v-92l66-46 66 46v92z" fill={colors.wall} />
      <Path d="M118 150v-12l66-46 66 46v12l-66-46z" fill={colors.wallShade} />
      <Path
        d="M111 141l73-51 73 51"
        stroke={colors.roof}
        strokeWidth={10}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Circle cx={184} cy={127} r={8} fill={colors.window} />
      <Rect x={134} y={156} width={100} height={74} fill={colors.lamplight} />
      <Path d="M132 173v-18a5 5 0 0 1 5-5h94a5 5 0 0 1 5 5v18z" fill={colors.accent} />
      <Path d="M132 158h104m-104 7.5h104" stroke={colors.roof} strokeWidth={1.5} />
      <CardboardBox x={140} y={204} width={32} height={26} colors={colors} />
      <CardboardBox x={174} y={209} width={26} height={21} colors={colors} />
      <CardboardBox x={145} y={184} width={23} height={19} colors={colors} />
      <Path d="M217 198v31m-7 0h14" stroke={colors.ink} strokeWidth={2.5} strokeLinecap="round" />
      <Path d="M211 183h12l5 16h-22z" fill={colors.brickShade} />
    </G>
  );
}

function CardboardBox({ x, y, width, height, colors }) {
  return (
    <G>
      <Rect x={x} y={y} width={width} height={height} rx={2} fill={colors.cardboard} />
      <Rect x={x + width / 2 - 3} y={y} width={6} height={9} fill={colors.cardboardShade} />
      <Rect x={x + 4} y={y + height - 6} width={8} height={2} rx={1} fill={colors.lamplight} />
    </G>
  );
}

function Camper({ colors }) {
  return (
    <G>
      <Path
        d="M292 217h-14v12"
        stroke={colors.ink}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Path
        d="M288 212v-18a28 28 0 0 1 28-28h42a20 20 0 0 1 20 20v26a8 8 0 0 1-8 8h-74a8 8 0 0 1-8-8z"
        fill={colors.wall}
      />
      <Rect x={326} y={161} width={22} height={5} rx={2} fill={colors.roof} />
      <Rect x={288} y={199} width={90} height={7} fill={colors.accent} />
      <Rect x={336} y={177} width={31} height={15} rx={5} fill={colors.window} />
      <Rect x={307} y={177} width={20} height={40} rx={5} fill={colors.wallShade} />
      <Circle cx={317} cy={187} r={5} fill={colors.window} />
      <Circle cx={350} cy={220} r={10} fill={colors.ink} />
      <Circle cx={350} cy={220} r={4} fill={colors.wallShade} />
    </G>
  );
}
