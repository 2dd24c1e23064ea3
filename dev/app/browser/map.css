.map,
.map .leaflet-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: none;
}

/* At a fractional zoom, tile edges fall between pixels. An overlap hides the seam. */
.map .leaflet-container img.leaflet-tile {
  width: 257px !important;
  height: 257px !important;
  mix-blend-mode: normal;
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
