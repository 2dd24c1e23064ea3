import { lightenColor, mapRange } from '../engine/svg.js';
import { drawGarage, drawHouse, drawShed, pickBuildingStyle } from '../props/buildings.js';
import { CONCRETES, WHITE, WOODS } from '../props/colors.js';
import { drawBicycle, drawPottedPlant, drawTireStack } from '../props/household.js';
import { addLandscape, drawShrub, drawTree } from '../props/landscape.js';
import { drawCartonStack } from '../props/storage.js';
import {
  drawMailbox,
  drawParkingSign,
  drawPicketFence,
  drawStreetLamp,
  drawTrafficCone,
  drawTrashCart,
  drawWireFence,
} from '../props/street-furniture.js';
import { drawBlocks, drawConcrete, drawGravel } from '../props/surfaces.js';
import { drawBoat, drawCamper, drawCar } from '../props/vehicles.js';

const ASPHALTS = ['#888ea3', '#9a9daa', '#7d869d'];
const GRAVELS = ['#d3c3a5', '#bfbab4', '#cdb497'];
const PAVINGS = [
  [drawConcrete, CONCRETES],
  [drawConcrete, CONCRETES],
  [drawBlocks, ['#cf9f87', '#c4bdb6', '#d9c3a0']],
  [drawGravel, ASPHALTS],
];

function addTrees(scene, season, positions) {
  for (const [x, z] of positions)
    scene.addProp(drawTree, [x + scene.random.float(-2, 2), z], { season });
}

function addPaving({ random, ground, backdrop }, [x, z, width, length]) {
  const [drawPaving, colors] = random.pick(PAVINGS);
  backdrop.push(
    ground.drawRectangle([x - 0.5, z, width + 1, length], '#e4dfd5'),
    drawPaving(ground, [x, z, width, length], random.pick(colors)),
  );
}

function addFence(scene, [x, z], length) {
  const style = scene.random.pick([
    { color: WHITE, height: 3.8 },
    { color: scene.random.pick(WOODS), height: 5.6 },
  ]);
  scene.addProp(drawPicketFence, [x, z], { length, ...style });
}

export function buildGarageExterior(scene) {
  const { random } = scene;
  const season = addLandscape(scene);
  addPaving(scene, [-7.5, -40, 15, 40]);
  scene.addProp(drawGarage, [-9, 0], {
    style: pickBuildingStyle(random),
    isOpen: random.boolean(0.7),
  });
  scene.addProp(drawHouse, [-38, 16], { style: pickBuildingStyle(random) });
  addFence(scene, [-50.2, 5], 40);
  addFence(scene, [10.2, 5], 40);
  addTrees(scene, season, [
    [17, 14],
    [30, 24],
    [-13, 44],
    [4, 32],
  ]);
  for (const x of [-10.5, -14, -18, 17, 21]) scene.addProp(drawShrub, [x, random.float(-2.5, -1)]);
  scene.addProp(
    random.pick([drawTrashCart, drawBicycle, drawTireStack, drawPottedPlant]),
    [9.6, -2.9],
  );
  if (random.boolean()) scene.addProp(drawCartonStack, [4, -3.5], { count: 2, yaw: 15 });
}

export function buildDriveway(scene) {
  const { random } = scene;
  const season = addLandscape(scene);
  const style = pickBuildingStyle(random);
  scene.backdrop.push(
    drawBlocks(scene.ground, [-22, -8, 16, 3], CONCRETES[2]),
    drawBlocks(scene.ground, [-23, -8, 4, 10], CONCRETES[2]),
  );
  addPaving(scene, [-7, -50, 14, 56]);
  scene.addProp(drawGarage, [-9, 6], { style });
  scene.addProp(drawHouse, [-32.9, 2], { style, storyCount: random.integer(1, 2) });
  scene.addProp(drawHouse, [24, 12], { style: pickBuildingStyle(random) });
  addFence(scene, [10.2, 9], 13);
  addTrees(scene, season, [
    [16, 16],
    [0, 36],
    [-42, 6],
    [22, -2],
  ]);
  for (const x of [-31, -27.5, -16, -12.5]) scene.addProp(drawShrub, [x, -0.5]);
  mapRange(-10, 4, 3.2, (z) => scene.addProp(drawShrub, [9.6, z], { radius: 1.3 }));
  scene.addProp(drawMailbox, [-9, -16]);
  scene.addProp(drawShrub, [-10.5, -17], { radius: 1 });
}

export function buildParking(scene) {
  const { random, ground } = scene;
  const season = addLandscape(scene);
  const lineColor = random.pick([WHITE, '#f6cf55']);
  const drawWheelStop = (painter) => painter.drawBox([0, 0, 0, 5.5, 0.4, 0.6], lineColor);
  scene.backdrop.push(
    drawGravel(ground, [-50, -50, 100, 50], random.pick(ASPHALTS)),
    drawConcrete(ground, [-60, 0, 120, 4], CONCRETES[2]),
    ground.drawRectangle([-4.3, -17, 8.6, 16.4], random.pick(['#6f7df0', '#4fc0a5', WHITE]), {
      opacity: 0.3,
    }),
    ground.drawRectangles(
      mapRange(-35, 36, 10, (x) => [x - 0.17, -17.5, 0.34, 17.5]),
      lineColor,
    ),
  );
  for (const x of [-48, -15, 18]) {
    scene.addProp(drawHouse, [x, 12], {
      style: pickBuildingStyle(random, { isBrick: random.boolean(0.75) }),
      width: 28,
      storyCount: random.integer(2, 3),
    });
  }
  for (const x of [-20, -10, 0, 10, 20]) scene.addProp(drawWheelStop, [x - 2.75, -1.3]);
  for (const x of [-20, -10, random.pick([10, 20])])
    scene.addProp(drawCar, [x + 2.9, -16.6], { yaw: 90 });
  for (const x of [-26, -13, -9, 5, 9, 22]) scene.addProp(drawShrub, [x, 8]);
  addTrees(scene, season, [
    [-18, 6],
    [17, 6],
  ]);
  scene.addProp(drawParkingSign, [0, 1]);
  scene.addProp(drawStreetLamp, [6, 1.5]);
}

/** A fenced gravel yard with nothing parked in it. */
export function buildYard(scene) {
  const { random, ground } = scene;
  const season = addLandscape(scene);
  const color = random.pick(GRAVELS);
  scene.backdrop.push(
    drawGravel(ground, [-36, -44, 72, 52], color),
    ground.drawRectangles(
      [-3.2, 2.2].map((x) => [x, -44, 1, 46]),
      lightenColor(color, -0.1),
      { opacity: 0.45 },
    ),
  );
  scene.addProp(random.pick([drawWireFence, drawPicketFence]), [-56, 8], {
    length: 112,
    height: 6,
    color: random.pick(WOODS),
  });
  scene.addProp(drawGarage, [random.float(-22, 0), 20], { style: pickBuildingStyle(random) });
  addTrees(scene, season, [
    [-44, 16],
    [-30, 14],
    [24, 20],
    [36, 13],
    [8, 48],
  ]);
  scene.addProp(drawStreetLamp, [5, 6.5]);
}

export function buildOutdoorLot(scene) {
  const { random } = scene;
  buildYard(scene);
  const [drawLeftVehicle, drawRightVehicle] = random.pick([
    [drawCamper, drawBoat],
    [drawBoat, drawCamper],
    [drawCamper, drawCar],
    [drawBoat, drawCar],
  ]);
  scene.backdrop.push(
    scene.ground.drawRectangles(
      [-17, -5.7, 5.4, 17].map((x) => [x, -16, 0.3, 22]),
      WHITE,
      { opacity: 0.85 },
    ),
  );
  scene.addProp(drawLeftVehicle, [-8, -15], { yaw: 90 });
  scene.addProp(drawRightVehicle, [15.5, -15], { yaw: 90 });
  scene.addProp(drawCamper, [-20, -14], { yaw: 90 });
  for (const x of [-4.5, 4.5]) scene.addProp(drawTrafficCone, [x, -16.5]);
}

export function buildShedExterior(scene) {
  const { random, ground } = scene;
  const season = addLandscape(scene);
  const bend = random.float(-0.02, 0.035);
  scene.backdrop.push(
    mapRange(-20, -1, 2.2, (z) =>
      ground.drawCircle([-2 + bend * z * z, z], random.float(0.8, 1), '#ddd6ca'),
    ),
  );
  scene.addProp(drawShed, [-6, 0], { style: pickBuildingStyle(random, { isBrick: false }) });
  addFence(scene, [-45, 12], 90);
  addTrees(scene, season, [
    [-15, 16],
    [14, 18],
    [-28, 22],
    [27, 15],
  ]);
  for (const x of [-18, -13.5, -9.5, 11, 15])
    scene.addProp(drawShrub, [x, random.float(3, 9)], { radius: 2.2 });
  scene.addProp(drawPottedPlant, [2.4, -1.6], { size: 0.6 });
  scene.addProp(drawShrub, [5.4, -1.6], { radius: 1.1 });
  scene.addProp(random.pick([drawBicycle, drawShrub]), [-12, -1.2]);
  scene.addProp(drawShrub, [-8, -7], { radius: 1 });
}
