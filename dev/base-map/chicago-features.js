/** Chicago's streets, from the vector tiles in @mapbox/mvt-fixtures (© OpenStreetMap, ODbL). */
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

const TILE_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@mapbox/mvt-fixtures/package.json')),
  'real-world/chicago',
);
const SOURCE_TILE_COUNT = 2 ** 13;
const LINE_TYPE = 2;

export const CHICAGO_BOX = [2098, 3042, 2103, 3048].map((index) => index / SOURCE_TILE_COUNT);
// Streets fade out over this distance, about 1.2 km, toward the edges of the box.
export const EDGE_FADE_DISTANCE = 4e-5;
export const CHICAGO_INTERIOR_BOX = CHICAGO_BOX.map((edge, index) =>
  index < 2 ? edge + EDGE_FADE_DISTANCE : edge - EDGE_FADE_DISTANCE,
);

const LANDUSE_KINDS = {
  park: 'park',
  wood: 'park',
  grass: 'park',
  cemetery: 'park',
  pitch: 'pitch',
  sand: 'sand',
  school: 'campus',
  hospital: 'campus',
  parking: 'paved',
};
const ROAD_KINDS = {
  motorway: 'highway',
  trunk: 'highway',
  motorway_link: 'ramp',
  primary: 'avenue',
  secondary: 'avenue',
  tertiary: 'collector',
  street: 'street',
  street_limited: 'street',
  link: 'street',
  service: 'alley',
  pedestrian: 'alley',
  major_rail: 'railway',
};
const ROAD_NAME_KINDS = {
  highway: 'avenueName',
  avenue: 'avenueName',
  collector: 'collectorName',
  street: 'streetName',
};

// For each source layer, a function from a feature to its kind, or to a falsy value to drop it.
const CLASSIFIERS = {
  water: () => 'water',
  building: () => 'building',
  landuse: ({ properties }) => LANDUSE_KINDS[properties.class],
  aeroway: ({ type, properties }) =>
    type === LINE_TYPE && (properties.type === 'runway' ? 'avenue' : 'alley'),
  road: ({ type, properties }) =>
    type === LINE_TYPE && properties.structure !== 'tunnel' && ROAD_KINDS[properties.class],
  road_label: ({ properties }) => properties.name && ROAD_NAME_KINDS[ROAD_KINDS[properties.class]],
  place_label: ({ properties }) => properties.type === 'neighbourhood' && 'neighborhoodName',
  poi_label: ({ properties }) => properties.name && properties.type === 'Park' && 'parkName',
};

let cachedFeatures;

/** Returns `{ kind, name?, rank?, parts }` features; a part is a list of positions. */
export function readChicagoFeatures() {
  cachedFeatures ??= readdirSync(TILE_DIRECTORY).sort().flatMap(readTileFeatures);
  return cachedFeatures;
}

function readTileFeatures(fileName) {
  const [, column, row] = path.parse(fileName).name.split('-').map(Number);
  const { layers } = new VectorTile(
    new PbfReader(readFileSync(path.join(TILE_DIRECTORY, fileName))),
  );

  return Object.values(layers).flatMap((layer) => {
    const convertPoint = ({ x, y }) => [
      (column + x / layer.extent) / SOURCE_TILE_COUNT,
      (row + y / layer.extent) / SOURCE_TILE_COUNT,
    ];
    return Array.from({ length: layer.length }, (_, index) => layer.feature(index)).flatMap(
      (feature) => {
        const kind = CLASSIFIERS[layer.name]?.(feature);
        if (!kind) return [];
        const parts = feature.loadGeometry().map((points) => points.map(convertPoint));
        return { kind, name: feature.properties.name, rank: feature.properties.localrank, parts };
      },
    );
  });
}
