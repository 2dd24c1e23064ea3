import { computeArea } from '@stowhood/domain/listing-rules';
import { formatArea, formatDimensions, formatFeet } from '@stowhood/domain/typed-numbers';
import Svg, { Circle, G, Path, Polygon, Text as SvgText } from 'react-native-svg';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { createStyleHook } from '../../../theme/createStyleHook';
import { useTheme } from '../../../theme/useTheme';
import { CANVAS, layOutSpace } from '../layOutSpace';

// An adult for scale, in feet, with the origin between the soles.
const PERSON_BODY_PATH = 'M-.45 0V-2.2H-.75V-4a.7 .7 0 0 1 .7-.7h.1a.7 .7 0 0 1 .7 .7v1.8H.45V0z';

/** A perspective drawing of `space`, to scale. A side that is not entered yet shows its name. */
export function SpaceDrawing({ space }) {
  const styles = useStyles();
  const { colors, fonts } = useTheme();
  const { floor, walls, entrance, person, labelPositions } = layOutSpace(space);
  const areaSqFt = computeArea(space);
  const color = areaSqFt ? colors.accent : colors.outline;
  const labelProps = { fill: colors.text, fontFamily: fonts.semibold, fontSize: 13 };

  return (
    <Card
      accessible
      role="img"
      aria-label={
        areaSqFt ? `Drawing of a ${formatDimensions(space)} space` : 'Drawing of your space'
      }
      isPadded={false}
      style={styles.card}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        <G fill={color} stroke={color} strokeLinejoin="round">
          {walls && <Polygon points={walls.left} fillOpacity={0.14} strokeOpacity={0.4} />}
          {walls && <Polygon points={walls.back} fillOpacity={0.06} strokeOpacity={0.4} />}
          <Polygon points={floor} fillOpacity={0.3} strokeWidth={1.5} />
        </G>
        <G
          fill={colors.quietText}
          transform={`translate(${person.x} ${person.y}) scale(${person.scale})`}
        >
          <Circle cy={-5.3} r={0.45} />
          <Path d={PERSON_BODY_PATH} />
        </G>
        {entrance && (
          <Polygon
            points={entrance}
            fill={colors.good}
            fillOpacity={0.12}
            stroke={colors.good}
            strokeWidth={1.5}
            strokeDasharray="4 3"
          />
        )}
        <SvgText {...labelProps} {...labelPositions.width} textAnchor="end">
          {space.widthFt ? formatFeet(space.widthFt) : 'Width'}
        </SvgText>
        <SvgText {...labelProps} {...labelPositions.length}>
          {space.lengthFt ? formatFeet(space.lengthFt) : 'Length'}
        </SvgText>
        {Boolean(space.heightFt) && (
          <SvgText {...labelProps} {...labelPositions.height}>
            {formatFeet(space.heightFt)}
          </SvgText>
        )}
      </Svg>
      {Boolean(areaSqFt) && (
        <Badge label={formatArea(areaSqFt)} tone="accent" style={styles.area} />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { aspectRatio: CANVAS.width / CANVAS.height },
  area: { position: 'absolute', top: spacing.md, left: spacing.md },
}));
