import { readChicagoFeatures } from './chicago-features.js';
import { readCountryFeatures } from './country-features.js';
import { computeBox, createSpatialIndex, projectPoint } from './geometry.js';
import { layOutLabels } from './label-layout.js';

/** Loads and indexes everything that the map shows. Town names come from the geocoder's table. */
export async function loadMapData(prisma) {
  const settlements = await readSettlements(prisma);
  const features = [...readCountryFeatures(), ...readChicagoFeatures()];
  const labelIndexes = [];

  return {
    findFeatures: createSpatialIndex(features, ({ parts }) => computeBox(parts.flat())),
    findLabels(zoom, pixelBox) {
      labelIndexes[zoom] ??= layOutLabels({ features, settlements }, zoom);
      return labelIndexes[zoom](pixelBox);
    },
  };
}

async function readSettlements(prisma) {
  const places = await prisma.place.findMany({
    where: { population: { gt: 0 }, isAlias: false },
    select: { label: true, precision: true, population: true, lat: true, lng: true },
    orderBy: [{ population: 'desc' }, { label: 'asc' }],
  });
  return places.map(({ label, precision, population, lat, lng }) => ({
    name: label.split(',')[0],
    precision,
    population,
    position: projectPoint({ lat, lng }),
  }));
}
