import './map.css';
import { getLongitudeSpan, normalizeBounds } from '@stowhood/domain/geo';
import { divIcon } from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { createPortal, preinit } from 'react-dom';
import { Circle, MapContainer, Marker, TileLayer, useMapEvents } from 'react-leaflet';

const TOOLBOX_URL = process.env.EXPO_PUBLIC_TOOLBOX_URL;
const TILES_URL = `${TOOLBOX_URL}/tiles`;
const ATTRIBUTION = '© OpenStreetMap contributors';

preinit(`${TOOLBOX_URL}/leaflet/leaflet.css`, { as: 'style' });

function toCorners(bounds) {
  return [
    [bounds.south, bounds.west],
    [bounds.north, bounds.west + getLongitudeSpan(bounds)],
  ];
}

function toPaddingOptions({ top, bottom }) {
  return { paddingTopLeft: [0, top], paddingBottomRight: [0, bottom] };
}

/** The browser's stand-in for mobile/src/platform/MapView, over the toolbox's base map. */
export function MapView({ initialBounds, colorScheme, isInteractive, markers, circle, ...camera }) {
  return (
    <div className={`map map-${colorScheme}`} inert={!isInteractive}>
      <MapContainer
        bounds={toCorners(initialBounds)}
        boundsOptions={toPaddingOptions(camera.insets)}
        minZoom={2}
        maxZoom={18}
        zoomSnap={0.25}
        zoomControl={false}
        attributionControl={false}
        trackResize={false}
        worldCopyJump
      >
        {/* On a change of `url` alone, Leaflet requests tiles at the fractional zoom. */}
        <TileLayer key={colorScheme} url={`${TILES_URL}/${colorScheme}/{z}/{x}/{y}.png`} />
        <Camera initialBounds={initialBounds} {...camera} />
        {circle && (
          <Circle
            center={[circle.lat, circle.lng]}
            radius={circle.radiusMeters}
            interactive={false}
            pathOptions={{
              color: circle.strokeColor,
              weight: 2,
              fillColor: circle.fillColor,
              fillOpacity: 1,
            }}
          />
        )}
        {markers.map(({ key, ...marker }, index) => (
          <ContentMarker key={key} zIndex={index} {...marker} />
        ))}
      </MapContainer>
      <small className="map-attribution" style={{ bottom: camera.insets.bottom }}>
        {ATTRIBUTION}
      </small>
    </div>
  );
}

// While another screen covers the map, it has no size, so it can neither report nor fit bounds.
function Camera({ ref, initialBounds, insets, onBoundsChange, onPress }) {
  const map = useMapEvents({
    click: ({ latlng }) => onPress?.({ lat: latlng.lat, lng: latlng.wrap().lng }),
    moveend() {
      const { x: width, y: height } = map.getSize();
      if (height === 0) return;
      const { lat: north, lng: west } = map.containerPointToLatLng([0, insets.top]);
      const { lat: south, lng: east } = map.containerPointToLatLng([width, height - insets.bottom]);
      onBoundsChange?.(normalizeBounds({ west, south, east, north }));
    },
  });
  const pendingBoundsRef = useRef(initialBounds);

  function showBounds(bounds) {
    const hasSize = map.getSize().y > 0;
    pendingBoundsRef.current = hasSize ? null : bounds;
    if (hasSize) map.fitBounds(toCorners(bounds), toPaddingOptions(insets));
  }

  useImperativeHandle(ref, () => ({ showBounds }));

  // This also reports the first bounds.
  const handleResize = useEffectEvent(() => {
    map.invalidateSize({ debounceMoveend: true });
    if (pendingBoundsRef.current) showBounds(pendingBoundsRef.current);
    map.fire('moveend');
  });

  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.height > 0) handleResize();
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);

  return null;
}

function ContentMarker({ lat, lng, width, height, content, label, zIndex, onPress }) {
  const [icon] = useState(() =>
    divIcon({ html: document.createElement('div'), iconSize: [width, height], className: '' }),
  );
  const Element = onPress ? 'button' : 'div';
  return (
    <Marker
      position={[lat, lng]}
      icon={icon}
      // Leaflet adds the marker's vertical position in pixels to this offset.
      zIndexOffset={zIndex * 1000}
      interactive={Boolean(onPress)}
      keyboard={false}
      eventHandlers={onPress && { click: onPress }}
    >
      {createPortal(
        <Element aria-label={label} className="map-marker" style={{ width, height }}>
          {content}
        </Element>,
        icon.options.html,
      )}
    </Marker>
  );
}
