import {
  buildBoundsAround,
  computeDistanceMeters,
  computeHalfHeightMeters,
  getBoundsCenter,
} from '@stowhood/domain/geo';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { IconButton } from '../ui/IconButton';
import { MapCanvas } from './MapCanvas';
import { PlacePin } from './PlacePin';

const MIN_RADIUS_METERS = 60;
const MAX_RADIUS_METERS = 50_000;
// A map rounds its center to whole pixels; a shift under this fraction of the radius is not a move.
const MIN_MOVE_FRACTION = 0.02;

/**
 * A map that the user drags or taps under a fixed pin. `onChange({ lat, lng })` runs after each move,
 * and never for `initialPoint` itself. Change its `key` to start from another point.
 */
export function PinPlacementMap({ initialPoint, radiusMeters = 200, onChange, style }) {
  const styles = useStyles();
  const mapRef = useRef(null);
  const [view, setView] = useState({ point: initialPoint, radiusMeters });

  function handleBoundsChange(bounds) {
    const center = getBoundsCenter(bounds);
    const nextRadiusMeters = Math.min(
      computeHalfHeightMeters(bounds),
      computeDistanceMeters(center, { ...center, lng: bounds.east }),
    );
    const hasMoved =
      computeDistanceMeters(view.point, center) > nextRadiusMeters * MIN_MOVE_FRACTION;
    setView({ point: hasMoved ? center : view.point, radiusMeters: nextRadiusMeters });
    if (hasMoved) onChange(center);
  }

  function moveCamera(point, radiusFactor) {
    mapRef.current.showBounds(buildBoundsAround(point, view.radiusMeters * radiusFactor));
  }

  return (
    <View role="group" aria-label="Map. Drag it to place the pin." style={[styles.frame, style]}>
      <MapCanvas
        ref={mapRef}
        initialBounds={buildBoundsAround(initialPoint, radiusMeters)}
        onBoundsChange={handleBoundsChange}
        onPress={(point) => moveCamera(point, 1)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.pin}>
        <PlacePin />
      </View>
      <View style={styles.zoomButtons}>
        <IconButton
          icon="add"
          label="Zoom in"
          variant="floating"
          isDisabled={view.radiusMeters <= MIN_RADIUS_METERS}
          onPress={() => moveCamera(view.point, 0.5)}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          variant="floating"
          isDisabled={view.radiusMeters >= MAX_RADIUS_METERS}
          onPress={() => moveCamera(view.point, 2)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  frame: {
    height: 280,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
  },
  pin: { pointerEvents: 'none' },
  zoomButtons: { position: 'absolute', top: spacing.md, right: spacing.md, gap: spacing.sm },
}));
