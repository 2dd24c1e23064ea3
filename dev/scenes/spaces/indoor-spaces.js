import { lightenColor, mapRange } from '../engine/svg.js';
import {
  ACCENTS,
  BRICKS,
  CHARCOAL,
  CONCRETES,
  STEEL,
  WALL_PAINTS,
  WHITE,
  WOODS,
} from '../props/colors.js';
import {
  drawClock,
  drawDoor,
  drawFrame,
  drawGarageDoor,
  drawInsideWindow,
  drawPegboard,
  drawPicture,
} from '../props/fixtures.js';
import {
  drawBicycle,
  drawBookcase,
  drawDresser,
  drawFloorLamp,
  drawGardenTools,
  drawPottedPlant,
  drawRug,
  drawSofa,
  drawStairs,
  drawTireStack,
  drawWasher,
  drawWaterHeater,
  drawWorkbench,
} from '../props/household.js';
import { addCeilingLamps, addRoomShell, addSunlitWindow } from '../props/room-shell.js';
import {
  drawCartonStack,
  drawPallet,
  drawPalletRack,
  drawShelving,
  drawSuitcase,
  drawWardrobeRail,
} from '../props/storage.js';
import { drawTrafficCone } from '../props/street-furniture.js';
import {
  drawBlocks,
  drawBrick,
  drawCheckerboard,
  drawConcrete,
  drawPaint,
  drawPlanks,
  drawSiding,
  drawWainscot,
  drawWallpaper,
} from '../props/surfaces.js';

function pickUtilityFinishes(random) {
  const [drawWall, colors] = random.pick([
    [drawBrick, BRICKS],
    [drawBrick, WALL_PAINTS],
    [drawBlocks, WALL_PAINTS],
    [drawBlocks, WALL_PAINTS],
  ]);
  return {
    drawWall,
    wallColor: random.pick(colors),
    drawFloor: random.pick([drawConcrete, drawConcrete, drawCheckerboard]),
    floorColor: random.pick(CONCRETES),
    joistColor: random.pick(WOODS),
  };
}

function pickHomeFinishes(random) {
  return {
    drawWall: random.pick([drawPaint, drawWainscot, drawWallpaper]),
    wallColor: random.pick(WALL_PAINTS),
    drawFloor: drawPlanks,
    floorColor: random.pick(WOODS),
  };
}

export function buildGarageInterior(scene) {
  const { random } = scene;
  const walls = addRoomShell(scene, { width: 18, height: 10, ...pickUtilityFinishes(random) });
  scene.backdrop.push(
    drawPegboard(walls.back, [-1, 3.9, 5, 2.7]),
    drawDoor(walls.back, [5.2, 0], random.pick(ACCENTS)),
    drawClock(walls.back, [1.5, 7.8]),
    drawGardenTools(walls.right.moveTo([1, 0, 0])),
  );
  addSunlitWindow(scene, walls.left, [-8, 4, 4.5, 3]);
  addCeilingLamps(scene, [
    [-3, 10, -5],
    [4, 10, -5],
  ]);
  scene.addProp(drawShelving, [-8.4, -1.7], { width: 6.5 });
  scene.addProp(drawWorkbench, [-1, -2.1]);
  scene.addProp(drawBicycle, [8.3, -3.5], { yaw: -90 });
  scene.addProp(drawTireStack, [-7.5, -4.5]);
  scene.addProp(drawDresser, [-7.3, -9.5], { yaw: 90, color: random.pick(ACCENTS) });
}

export function buildBasement(scene) {
  const { random, painter } = scene;
  const height = 8.4;
  const walls = addRoomShell(scene, { width: 18, height, ...pickUtilityFinishes(random) });
  scene.backdrop.push(
    drawInsideWindow(walls.back, [-2.2, 6.2, 3.2, 1.3]),
    [
      [-6, '#c9804d'],
      [-5.5, STEEL],
    ].map(([x, color]) => painter.drawBox([x, 7.75, -24, 0.16, 0.16, 24], color)),
  );
  addSunlitWindow(scene, walls.left, [-7.5, 5.9, 3.6, 1.6]);
  addCeilingLamps(scene, [[random.float(-2, 2), height, -5]], 0.8);
  scene.addProp(drawStairs, [1, -3.1], { height });
  scene.addProp(drawWaterHeater, [-7.7, -1.3], { ceilingHeight: height });
  if (random.boolean()) {
    for (const x of [-6, -3.5]) scene.addProp(drawWasher, [x, -2.3]);
  } else {
    scene.addProp(random.pick([drawShelving, drawWorkbench]), [-6, -2.1], { levelCount: 3 });
  }
  scene.addProp(drawShelving, [-7.3, -9], { yaw: 90, levelCount: 3 });
  scene.addProp(drawCartonStack, [6.2, -5.8], { count: random.integer(2, 3), yaw: -10 });
  scene.addProp(random.pick([drawSuitcase, drawCartonStack]), [4, -5.4], { count: 1, size: 1.7 });
}

export function buildCloset(scene) {
  const { random } = scene;
  const walls = addRoomShell(scene, { width: 9, height: 8.6, ...pickHomeFinishes(random) });
  const railWidth = random.float(4.4, 5.7);
  scene.backdrop.push(
    drawRug(scene.ground, [-2.6, -6, 5.2, 3.4]),
    drawDoor(walls.right, [2.8, 0], lightenColor(random.pick(ACCENTS), 0.15)),
    drawPicture(walls.left, [-4.6, 3.8, 1.8, 2.3]),
  );
  addCeilingLamps(scene, [[0, 8.6, -3.2]], 0.6);
  scene.addProp(drawWardrobeRail, [-4.5, -1.8], { width: railWidth });
  scene.addProp(drawShelving, [railWidth - 4.5, -1.65], { width: 8.95 - railWidth, levelCount: 5 });
  scene.addProp(drawSuitcase, [railWidth - 6.2, -2.6], { height: random.float(1.7, 2.2) });
  scene.addProp(drawCartonStack, [-4.1, -3.4], { count: random.integer(1, 2), size: 1.5 });
}

export function buildRoom(scene) {
  const { random } = scene;
  const exposedBrick = random.boolean(0.25) && {
    drawBackWall: drawBrick,
    backWallColor: random.pick(BRICKS),
  };
  const walls = addRoomShell(scene, {
    width: 14,
    height: 9,
    ...pickHomeFinishes(random),
    ...exposedBrick,
  });
  const curtainColor = random.pick(ACCENTS);
  scene.backdrop.push(
    drawRug(scene.ground, [-3.6, -8.2, 7.2, 4.8]),
    random.boolean()
      ? drawInsideWindow(walls.back, [-2.6, 3.3, 4.2, 4], { curtainColor })
      : [
          drawPicture(walls.back, [-3, 4.3, 2.2, 2.8]),
          drawPicture(walls.back, [-0.3, 4.7, 2.2, 1.7]),
        ],
    drawDoor(walls.right, [4.5, 0], '#ece6da'),
  );
  addSunlitWindow(scene, walls.left, [-6.5, 3.2, 3.6, 4.1], { curtainColor });
  addCeilingLamps(scene, [[0.5, 9, -5]], 0.8);
  scene.addProp(drawPottedPlant, [-5.6, -1.5], { size: random.float(1, 1.3) });
  scene.addProp(random.pick([drawSofa, drawDresser]), [-3.4, -2.8], {
    seatCount: random.integer(1, 2),
  });
  scene.addProp(random.pick([drawFloorLamp, drawPottedPlant]), [2.6, -1.3], { size: 0.7 });
  scene.addProp(random.pick([drawBookcase, drawShelving]), [3.7, -1.7], { width: 3.2 });
  scene.addProp(drawCartonStack, [4.3, -4.6], { count: random.integer(1, 3), size: 1.8, yaw: -14 });
}

export function buildShedInterior(scene) {
  const { random } = scene;
  const wallColor = random.pick(WOODS);
  const walls = addRoomShell(scene, {
    width: 12,
    height: 8,
    drawWall: drawPlanks,
    wallColor,
    drawFloor: drawPlanks,
    floorColor: '#b79c80',
    joistColor: wallColor,
  });
  scene.backdrop.push(
    drawGardenTools(walls.back.moveTo([-0.2, 0, 0])),
    drawPegboard(walls.back, [2.6, 3.6, 2.9, 2.4]),
  );
  addSunlitWindow(scene, walls.left, [-5.8, 3.4, 2.8, 2.8]);
  addCeilingLamps(scene, [[0.5, 8, -3.5]], 0.7);
  scene.addProp(drawShelving, [-5.7, -1.7], { width: 4.8 });
  scene.addProp(drawCartonStack, [3.4, -2.2], { count: 2 });
  scene.addProp(drawPottedPlant, [-4.9, -4], { size: 0.7 });
}

export function buildWarehouse(scene) {
  const { random, ground } = scene;
  const walls = addRoomShell(scene, {
    ...pickUtilityFinishes(random),
    width: 34,
    height: 19,
    depth: 42,
    drawFloor: drawConcrete,
    joistColor: random.pick(['#8b96ab', '#c3c9d4', '#b98a5e']),
  });
  const doorway = [-6, 0, 12, 11];
  const rackColors = {
    postColor: random.pick(['#31569f', '#2f7f74', '#4b5266']),
    beamColor: random.pick(['#ee7f35', '#f0b13c', '#d9513f']),
  };
  scene.backdrop.push(
    drawFrame(walls.back, doorway, { color: CHARCOAL, thickness: 0.45 }),
    random.pick([drawSiding, drawGarageDoor])(
      walls.back,
      doorway,
      random.pick([WHITE, ...ACCENTS]),
    ),
    mapRange(-14.5, 14, 10, (x) =>
      drawInsideWindow(walls.back, [x + 0.5, 13, 8, 3.8], { frameColor: CHARCOAL }),
    ),
    drawDoor(walls.back, [8, 0], random.pick(ACCENTS)),
    ground.drawRectangles(
      [
        [-11.5, -42, 0.35, 42],
        [11.2, -42, 0.35, 42],
        [-6, -19, 12, 0.35],
        [-6, -7, 12.3, 0.35],
        [-6, -19, 0.3, 12],
        [6, -19, 0.3, 12],
      ],
      '#f3c63f',
    ),
  );
  addSunlitWindow(scene, walls.left, [-14, 13.2, 9, 3.8], { frameColor: CHARCOAL });
  addCeilingLamps(
    scene,
    [-6, -15].flatMap((z) => [
      [-6, 19, z],
      [6, 19, z],
    ]),
    1.6,
  );
  for (const z of [-1, -9.8]) {
    scene.addProp(drawPalletRack, [-13.2, z - 8.6], { yaw: 90, ...rackColors });
    scene.addProp(drawPalletRack, [13.2, z], { yaw: -90, ...rackColors });
  }
  scene.addProp(drawPallet, [-10.6, -5], { layerCount: random.integer(2, 3) });
  scene.addProp(drawPallet, [random.float(0, 5), -11], {
    layerCount: random.integer(0, 2),
    yaw: random.float(-20, 20),
  });
  scene.addProp(drawTrafficCone, [-6.8, -12]);
}

/** The setting for photos of a renter's things. */
export function buildEmptyRoom(scene) {
  const walls = addRoomShell(scene, { width: 14, height: 9, ...pickHomeFinishes(scene.random) });
  scene.backdrop.push(drawPicture(walls.back, [-4, 4.6, 2.8, 2]));
  addSunlitWindow(scene, walls.left, [-5, 3.2, 3.6, 4.1]);
}
