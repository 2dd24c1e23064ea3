import { buildBoundsAround } from '@stowhood/domain/geo';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/useTheme';
import { MapCanvas } from './MapCanvas';
import { buildPlaceMarker } from './PlacePin';

const APPROXIMATE_RADIUS_METERS = 400;
const VIEW_RADIUS_METERS = { approximate: 600, exact: 250 };
const CIRCLE_FILL_ALPHA = '2e';

/** A still map of a point: a pin when `isExact`, else the circle that contains the true location. */
export function LocationMap({ lat, lng, isExact = false, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const viewRadiusMeters = VIEW_RADIUS_METERS[isExact ? 'exact' : 'approximate'];
  const circle = {
    lat,
    lng,
    radiusMeters: APPROXIMATE_RADIUS_METERS,
    fillColor: colors.accent + CIRCLE_FILL_ALPHA,
    strokeColor: colors.accent,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={isExact ? 'Map of the exact location' : 'Map of the approximate location'}
      style={[styles.frame, style]}
    >
      <MapCanvas
        key={`${lat},${lng},${isExact}`}
        initialBounds={buildBoundsAround({ lat, lng }, viewRadiusMeters)}
        isInteractive={false}
        markers={isExact ? [buildPlaceMarker({ lat, lng })] : []}
        circle={isExact ? undefined : circle}
        style={styles.map}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  frame: { height: 200, overflow: 'hidden', borderRadius: radii.md },
  map: { flex: 1 },
}));
