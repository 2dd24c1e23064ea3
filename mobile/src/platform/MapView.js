import { getBoundsCenter, getLongitudeSpan, normalizeBounds } from '@stowhood/domain/geo';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMap, { Circle, Marker } from 'react-native-maps';
import { useFrozenWhileHidden } from './useFrozenWhileHidden';
import { useIsTalkBackEnabled } from './useIsTalkBackEnabled';
import { useMountOrder } from './useMountOrder';

const CAMERA_ANIMATION_MS = 450;
const MARKER_TRACKING_MS = 500;
// iOS also reports a marker press as a map press, once it has ruled out a double tap.
const DUPLICATE_PRESS_WINDOW_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function toRegion(bounds) {
  return {
    ...toCoordinate(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: getLongitudeSpan(bounds),
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // Android reports a negative delta when the map spans the antimeridian.
  const longitudeSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return normalizeBounds({
    west: longitude - longitudeSpan / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeSpan / 2,
    north: latitude + latitudeDelta / 2,
  });
}

/**
 * A north-up map that fills its parent. Screens use it through MapCanvas.
 * - `initialBounds`, `ref.showBounds(bounds)` and `onBoundsChange(bounds)` refer to the area inside
 *   `insets` (`{ top, bottom }`). `onPress` receives `{ lat, lng }`.
 * - `markers` is `[{ key, lat, lng, width, height, content, label?, onPress? }]`, each centered on
 *   its point. `content` is drawn once, so `key` must change with it.
 * - `circle` is `{ lat, lng, radiusMeters, fillColor, strokeColor }`.
 */
export function MapView({
  ref,
  initialBounds,
  insets,
  colorScheme,
  isInteractive,
  markers,
  circle,
  onBoundsChange,
  onPress,
}) {
  const mapRef = useRef(null);
  const markerPressTimeRef = useRef(0);
  const [bounds, setBounds] = useState(initialBounds);
  const orderedMarkers = useMountOrder(useFrozenWhileHidden(markers));
  const isTalkBackEnabled = useIsTalkBackEnabled();

  useImperativeHandle(ref, () => ({
    showBounds(nextBounds) {
      // Android ignores animations until the map is ready, and then reads `initialRegion`.
      setBounds(nextBounds);
      mapRef.current.animateToRegion(toRegion(nextBounds), CAMERA_ANIMATION_MS);
    },
  }));

  function handleRegionChange(region) {
    setBounds(toBounds(region));
    onBoundsChange?.(toBounds(region));
  }

  function handleMarkerPress(marker) {
    markerPressTimeRef.current = Date.now();
    marker.onPress?.();
  }

  function handlePress({ nativeEvent: { coordinate } }) {
    if (Date.now() - markerPressTimeRef.current < DUPLICATE_PRESS_WINDOW_MS) return;
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMap
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={colorScheme}
      ref={mapRef}
      userInterfaceStyle={colorScheme}
      initialRegion={toRegion(bounds)}
      mapPadding={{ left: 0, right: 0, ...insets }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {circle && (
        <Circle
          center={toCoordinate(circle)}
          radius={circle.radiusMeters}
          fillColor={circle.fillColor}
          strokeColor={circle.strokeColor}
          strokeWidth={2}
        />
      )}
      {orderedMarkers.map(({ key, ...marker }) => (
        <ContentMarker
          key={key}
          {...marker}
          // TalkBack reads only a marker's title. A title also opens a callout, so nobody else gets one.
          title={isTalkBackEnabled ? marker.label : undefined}
          onPress={() => handleMarkerPress(marker)}
        />
      ))}
    </NativeMap>
  );
}

function ContentMarker({ lat, lng, width, height, content, label, title, mountIndex, onPress }) {
  // Android redraws a tracked marker's bitmap continually, and once more when tracking stops.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toCoordinate({ lat, lng })}
      title={title}
      anchor={CENTER_ANCHOR}
      zIndex={mountIndex}
      tracksViewChanges={isTracking}
      stopPropagation
      onPress={onPress}
    >
      {/* Android clips the bitmap to the first native child, so this one must not be flattened. */}
      <View
        collapsable={false}
        accessible={Boolean(label)}
        role="button"
        aria-label={label}
        style={{ width, height }}
      >
        {content}
      </View>
    </Marker>
  );
}
