import { Scene } from './engine/scene.js';
import {
  buildBasement,
  buildCloset,
  buildGarageInterior,
  buildRoom,
  buildShedInterior,
  buildWarehouse,
} from './spaces/indoor-spaces.js';
import {
  buildDriveway,
  buildGarageExterior,
  buildOutdoorLot,
  buildParking,
  buildShedExterior,
} from './spaces/outdoor-spaces.js';

const defineOutdoorView = (build, eye, target) => ({ build, eye, target, focalLength: 1050 });
const defineIndoorView = (build, eye, target) => ({
  build,
  eye,
  target,
  focalLength: 860,
  isIndoors: true,
});

const VIEWS = {
  garage: [
    defineOutdoorView(buildGarageExterior, [12, 6, -28], [0, 6.4, 0]),
    defineIndoorView(buildGarageInterior, [3, 5.4, -19], [-0.8, 4.2, 0]),
  ],
  driveway: [
    defineOutdoorView(buildDriveway, [7, 8, -38], [-6, 6, 4]),
    defineOutdoorView(buildDriveway, [-6, 6, -30], [1, 5.5, 6]),
  ],
  parking: [
    defineOutdoorView(buildParking, [6, 8, -43], [-2.5, 7, -4]),
    defineOutdoorView(buildParking, [-3, 6.5, -31], [1, 4.5, 0]),
  ],
  outdoor_lot: [
    defineOutdoorView(buildOutdoorLot, [13, 8, -44], [-1.5, 6.5, -9]),
    defineOutdoorView(buildOutdoorLot, [-8, 7, -38], [7, 5.5, -6]),
  ],
  basement: [
    defineIndoorView(buildBasement, [2.5, 5, -18], [-0.5, 3.6, 0]),
    defineIndoorView(buildBasement, [5, 5, -14.5], [-4.5, 3.7, -2]),
  ],
  closet: [
    defineIndoorView(buildCloset, [1.6, 4.8, -12.6], [0, 3.6, 0]),
    defineIndoorView(buildCloset, [-2.8, 5, -9.6], [1.2, 4.1, -1]),
  ],
  shed: [
    defineOutdoorView(buildShedExterior, [11, 5.5, -20], [0, 5.2, 1]),
    defineIndoorView(buildShedInterior, [2, 4.8, -12], [-0.5, 3.6, 0]),
  ],
  warehouse: [
    defineIndoorView(buildWarehouse, [4, 7, -35], [-1, 8, 0]),
    defineIndoorView(buildWarehouse, [8, 6, -28], [-9, 7.5, -4]),
  ],
  room: [
    defineIndoorView(buildRoom, [2.6, 5, -15.5], [-0.6, 4, 0]),
    defineIndoorView(buildRoom, [-4, 5, -13.5], [2, 4, -1]),
  ],
};

/**
 * Resolves to a 1200 × 900 JPEG of a space. `seed` decides its materials, props and time of day.
 * `viewIndex` is 0 or 1.
 */
export function renderScene({ spaceType, seed, viewIndex = 0 }) {
  const view = VIEWS[spaceType][viewIndex];
  const scene = new Scene(`${spaceType}:${seed}`, view);
  view.build(scene);
  return scene.renderJpeg();
}
