import { CHICAGO_INTERIOR_BOX } from './chicago-features.js';
import {
  computeWorldSize,
  interpolateLine,
  isInBox,
  measureDistance,
  measureLine,
  projectPoint,
} from './geometry.js';
import { LABEL_STYLES } from './map-style.js';
import { measureTextWidth } from './text-outlines.js';

const MIN_CITY_POPULATION = 250_000;
const MIN_POPULATION_BY_ZOOM = [
  Infinity,
  Infinity,
  3e6,
  600_000,
  400_000,
  150_000,
  60_000,
  25_000,
  10_000,
  4000,
];
const CANDIDATE_SPACING = 75;
const MIN_STRAIGHTNESS = 0.995;

const WATER_NAMES = [
  { name: 'Pacific Ocean', lat: 33, lng: -135, minZoom: 2 },
  { name: 'Atlantic Ocean', lat: 32, lng: -62, minZoom: 2 },
  { name: 'Lake Superior', lat: 47.7, lng: -87.5, minZoom: 5 },
  { name: 'Lake Michigan', lat: 42.7, lng: -87.02, minZoom: 7 },
  { name: 'Lake Huron', lat: 44.8, lng: -82.4, minZoom: 6 },
  { name: 'Lake Erie', lat: 42.15, lng: -81.3, minZoom: 6 },
  { name: 'Lake Ontario', lat: 43.63, lng: -77.8, minZoom: 6 },
  { name: 'Lake Michigan', lat: 41.93, lng: -87.56, minZoom: 11 },
];

/**
 * Everything that could be labeled at `zoom`, most important first, as
 * `{ text, style, center, angle }` with `center` in world pixels and `angle` in radians.
 * `settlements` is sorted by population.
 */
export function listLabelCandidates({ features, settlements }, zoom) {
  const worldSize = computeWorldSize(zoom);
  const scalePosition = (position) => position.map((value) => value * worldSize);
  const buildLabel = (text, style, position) => ({
    text,
    style,
    center: scalePosition(position),
    angle: 0,
  });
  const selectFeatures = (kind, minZoom) =>
    zoom < minZoom ? [] : features.filter((feature) => feature.kind === kind);

  const labelPoints = (kind, minZoom, style) =>
    selectFeatures(kind, minZoom)
      .sort((first, second) => (first.rank ?? 0) - (second.rank ?? 0))
      .map(({ name, parts }) => buildLabel(name, style, parts[0][0]));
  const labelLines = (kind, minZoom, style) =>
    selectFeatures(kind, minZoom)
      .flatMap(({ name, parts }) =>
        parts.flatMap((line) => listLineLabels(name, style, line.map(scalePosition))),
      )
      .filter(({ center }) => isInBox(center, scalePosition(CHICAGO_INTERIOR_BOX)));

  const towns = settlements.filter(
    ({ precision, population }) =>
      precision === 'town' && population >= (MIN_POPULATION_BY_ZOOM[zoom] ?? 0),
  );
  const neighborhoods = settlements.filter(
    ({ precision }) => precision === 'neighborhood' && zoom >= 11,
  );
  const chooseTownStyle = ({ population }) => {
    if (zoom <= 5) return LABEL_STYLES.distantCity;
    return population >= MIN_CITY_POPULATION ? LABEL_STYLES.city : LABEL_STYLES.town;
  };

  return [
    ...WATER_NAMES.filter(({ minZoom }) => zoom >= minZoom).map((water) =>
      buildLabel(water.name, LABEL_STYLES.water, projectPoint(water)),
    ),
    ...towns.map((town) => buildLabel(town.name, chooseTownStyle(town), town.position)),
    ...(zoom <= 7 ? labelPoints('stateName', 4, LABEL_STYLES.state) : []),
    ...neighborhoods.map(({ name, position }) =>
      buildLabel(name, LABEL_STYLES.neighborhood, position),
    ),
    ...labelPoints('neighborhoodName', 13, LABEL_STYLES.neighborhood),
    ...labelPoints('parkName', 14, LABEL_STYLES.park),
    ...labelLines('avenueName', 13, LABEL_STYLES.avenue),
    ...labelLines('collectorName', 14, LABEL_STYLES.avenue),
    ...labelLines('streetName', 15, LABEL_STYLES.street),
  ];
}

function listLineLabels(text, style, line) {
  const width = measureTextWidth(text, style);
  const length = measureLine(line);
  const labelCount = Math.ceil(length / CANDIDATE_SPACING);
  const labels = [];
  for (let index = 0; index < labelCount; index += 1) {
    const distance = (length * (index + 0.5)) / labelCount;
    const start = interpolateLine(line, Math.max(0, distance - width / 2));
    const end = interpolateLine(line, distance + width / 2);
    if (measureDistance(start, end) < width * MIN_STRAIGHTNESS) continue;
    labels.push({
      text,
      style,
      center: interpolateLine(line, distance),
      angle: computeReadingAngle(start, end),
    });
  }
  return labels;
}

// Text reads left to right, and upward on a street that runs nearly north to south.
function computeReadingAngle([startX, startY], [endX, endY]) {
  const angle = Math.atan((endY - startY) / (endX - startX));
  return angle > Math.PI * 0.45 ? angle - Math.PI : angle;
}
