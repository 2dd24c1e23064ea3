.map,
.map .leaflet-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: none;
}

.map-marker {
  display: flex;
  padding: 0;
  border: 0;
  background: none;
  cursor: inherit;
}

.map-attribution {
  position: absolute;
  right: 8px;
  padding: 1px 4px;
  border-radius: 4px;
  background: Canvas;
  color: CanvasText;
  font: 9px Inter-Regular;
  opacity: 0.75;
  pointer-events: none;
}

.map-light {
  color-scheme: light;
}

.map-dark {
  color-scheme: dark;
}
