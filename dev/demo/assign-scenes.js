import { computeDistanceMeters } from '@stowhood/domain/geo';

// Rendering dominates the seed's time, so listings share this many drawn spaces of each type.
const SCENE_COUNTS = {
  garage: 8,
  driveway: 4,
  parking: 3,
  outdoor_lot: 3,
  basement: 4,
  closet: 2,
  shed: 3,
  warehouse: 2,
  room: 3,
};

/**
 * Returns the gallery of each listing, as arguments of `renderScene`. A listing takes the drawn space
 * whose nearest use is farthest away, and leads with the view that this nearest use does not.
 */
export function assignScenes(listings) {
  const uses = [];
  return listings.map((listing) => {
    const { spaceType } = listing;
    const candidates = Array.from({ length: SCENE_COUNTS[spaceType] }, (_, index) => {
      const seed = index + 1;
      const sceneUses = uses.filter((use) => use.spaceType === spaceType && use.seed === seed);
      return { seed, ...findNearestUse(sceneUses, listing) };
    });
    const { seed, coverIndex: nearestCoverIndex } = candidates.reduce((best, candidate) =>
      candidate.distanceMeters > best.distanceMeters ? candidate : best,
    );

    const viewIndexes = nearestCoverIndex === 0 ? [1, 0] : [0, 1];
    uses.push({ spaceType, seed, point: listing, coverIndex: viewIndexes[0] });
    return viewIndexes.map((viewIndex) => ({ spaceType, seed, viewIndex }));
  });
}

function findNearestUse(uses, listing) {
  return uses
    .map(({ point, coverIndex }) => ({
      coverIndex,
      distanceMeters: computeDistanceMeters(point, listing),
    }))
    .reduce((nearest, use) => (use.distanceMeters < nearest.distanceMeters ? use : nearest), {
      distanceMeters: Infinity,
    });
}
