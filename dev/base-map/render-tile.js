import sharp from 'sharp';
import { CHICAGO_BOX, CHICAGO_INTERIOR_BOX, EDGE_FADE_DISTANCE } from './chicago-features.js';
import { buildBoxAround, computeWorldSize, isInBox, TILE_SIZE } from './geometry.js';
import {
  COUNTRY_LAYERS,
  LANDUSE_LAYERS,
  MAP_COLORS,
  ROAD_LAYERS,
  WATER_LAYERS,
} from './map-style.js';
import { buildTextOutline } from './text-outlines.js';

const IMAGE_SIZE = 2 * TILE_SIZE;
// Wider than half of any road, so that one just outside the tile still paints its edge.
const TILE_MARGIN = 32;
const MIN_CHICAGO_ZOOM = 9;

/** Renders one tile as a PNG, at twice its display size. */
export function renderTile(mapData, { scheme, zoom, column, row }) {
  const worldSize = computeWorldSize(zoom);
  const [left, top] = [column * TILE_SIZE, row * TILE_SIZE];
  const pixelBox = buildBoxAround(
    [left + TILE_SIZE / 2, top + TILE_SIZE / 2],
    TILE_SIZE / 2 + TILE_MARGIN,
  );
  const box = pixelBox.map((edge) => edge / worldSize);
  const tile = {
    zoom,
    worldSize,
    left,
    top,
    colors: MAP_COLORS[scheme],
    features: mapData.findFeatures(box),
    toPixels: ([x, y]) =>
      [x * worldSize - left, y * worldSize - top].map((value) => Math.round(value * 10) / 10),
  };

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"
      viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}" stroke-linecap="round" stroke-linejoin="round">
    ${drawGround(tile, box)}
    ${mapData
      .findLabels(zoom, pixelBox)
      .map((label) => drawLabel(tile, label))
      .join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().png().toBuffer();
}

function drawGround(tile, box) {
  const drawBackground = (color) => `<rect width="100%" height="100%" fill="${color}"/>`;
  if ([box.slice(0, 2), box.slice(2)].every((corner) => isInBox(corner, CHICAGO_INTERIOR_BOX))) {
    return (
      drawBackground(tile.colors.land) +
      drawLayers(tile, [...LANDUSE_LAYERS, ...WATER_LAYERS, ...ROAD_LAYERS])
    );
  }
  const country = drawBackground(tile.colors.water) + drawLayers(tile, COUNTRY_LAYERS);
  return tile.zoom >= MIN_CHICAGO_ZOOM && overlapsChicago(box)
    ? country + drawChicagoEdge(tile)
    : country;
}

function overlapsChicago([minX, minY, maxX, maxY]) {
  const [west, north, east, south] = CHICAGO_BOX;
  return minX < east && maxX > west && minY < south && maxY > north;
}

function drawLayers(tile, layers) {
  return layers.map((layer) => drawLayer(tile, layer)).join('');
}

function drawLayer(
  { zoom, colors, features, toPixels },
  { kind, fill, stroke, widths, maxZoom, isCasing },
) {
  const width = widths && interpolateWidth(widths, zoom);
  if (zoom > maxZoom || width === 0) return '';
  const pathData = features
    .filter((feature) => feature.kind === kind)
    .flatMap(({ parts }) => parts.map((part) => `M${part.map(toPixels).join(' ')}`))
    .join('');
  if (fill) return `<path d="${pathData}" fill="${colors[fill]}"/>`;
  const strokeWidth = isCasing ? width + Math.min(1.4, width / 2) : width;
  return `<path d="${pathData}" fill="none" stroke="${colors[stroke]}" stroke-width="${strokeWidth}"/>`;
}

function interpolateWidth(widths, zoom) {
  const zooms = Object.keys(widths).map(Number);
  const lower = zooms.findLast((stop) => stop <= zoom);
  const upper = zooms.find((stop) => stop > zoom);
  if (lower === undefined) return 0;
  if (upper === undefined) return widths[lower];
  return widths[lower] * (widths[upper] / widths[lower]) ** ((zoom - lower) / (upper - lower));
}

// Parks and roads fade out toward the edges of the data. Water stays opaque, to meet the coarse shore.
function drawChicagoEdge(tile) {
  const [left, top] = tile.toPixels(CHICAGO_BOX.slice(0, 2));
  const [right, bottom] = tile.toPixels(CHICAGO_BOX.slice(2));
  const fadeWidth = EDGE_FADE_DISTANCE * tile.worldSize;
  const drawExtent = (fill) =>
    `<path d="M${left},${top}H${right}V${bottom}H${left}Z" fill="${fill}"/>`;
  const defineFade = (id, x2, y2, extent) => `
    <linearGradient id="${id}-gradient" x2="${x2}" y2="${y2}">
      <stop stop-color="black"/><stop offset="${fadeWidth / extent}" stop-color="white"/>
      <stop offset="${1 - fadeWidth / extent}" stop-color="white"/><stop offset="1" stop-color="black"/>
    </linearGradient>
    <mask id="${id}" maskUnits="userSpaceOnUse">${drawExtent(`url(#${id}-gradient)`)}</mask>`;
  const drawFadedLayers = (layers) =>
    `<g mask="url(#fade-x)"><g mask="url(#fade-y)">${drawLayers(tile, layers)}</g></g>`;

  return `${defineFade('fade-x', 1, 0, right - left)}${defineFade('fade-y', 0, 1, bottom - top)}
    ${drawExtent(tile.colors.land)}${drawFadedLayers(LANDUSE_LAYERS)}
    ${drawLayers(tile, WATER_LAYERS)}${drawFadedLayers(ROAD_LAYERS)}`;
}

function drawLabel({ colors, left, top }, { text, style, center: [x, y], angle }) {
  return `<path d="${buildTextOutline(text, style)}"
    transform="translate(${x - left} ${y - top}) rotate(${(angle * 180) / Math.PI})"
    fill="${colors[style.color]}" stroke="${colors[style.halo ?? 'halo']}" stroke-width="2.6" paint-order="stroke"/>`;
}
