import { SHADOW_COLOR } from '../engine/lighting.js';
import { buildRectangle } from '../engine/painter.js';
import { lightenColor, mapRange } from '../engine/svg.js';
import { ACCENTS, CHARCOAL } from './colors.js';
import { drawInsideWindow, drawPendantLamp } from './fixtures.js';

const OCCLUSION_WIDTHS = [0.12, 0.3, 0.55, 0.85, 1.25];

/**
 * Paints a room whose back wall is centered on the origin. Returns painters for its walls, each
 * with its origin at the back of the room: x is negative along `left` and positive along `right`.
 */
export function addRoomShell(scene, room) {
  const {
    width,
    height,
    depth = 24,
    drawWall,
    wallColor,
    drawFloor,
    floorColor,
    joistColor,
  } = room;
  const { drawBackWall = drawWall, backWallColor = wallColor } = room;
  const { painter, ground } = scene;
  const walls = {
    back: painter,
    left: painter.moveTo([-width / 2, 0, 0], 90),
    right: painter.moveTo([width / 2, 0, 0], -90),
  };
  const floorArea = [-width / 2, -depth, width, depth];
  const drawCeiling = (ceiling, area, color) =>
    ceiling.drawRectangle(area, color, { isEmissive: true });
  const surfaces = [
    [
      painter.createHorizontalFrame(height),
      floorArea,
      drawCeiling,
      joistColor ? lightenColor(joistColor, -0.16) : '#efe9e2',
    ],
    [ground, floorArea, drawFloor, floorColor],
    [walls.left, [-depth, 0, depth, height], drawWall, wallColor],
    [walls.right, [0, 0, depth, height], drawWall, wallColor],
    [walls.back, [-width / 2, 0, width, height], drawBackWall, backWallColor],
  ];

  scene.floorWidth = width;
  scene.backdrop.push(
    surfaces.map(([surface, area, drawMaterial, color]) => [
      drawMaterial(surface, area, color),
      drawOcclusion(surface, area),
    ]),
    joistColor &&
      mapRange(-depth, 0, height / 4, (z) =>
        painter.drawBox([-width / 2, height * 0.95, z, width, height * 0.05, 0.25], joistColor),
      ),
  );
  return walls;
}

// Darkens a surface toward its edges, as corners are in a real room.
function drawOcclusion(surface, [x, y, width, height]) {
  return OCCLUSION_WIDTHS.map((inset) => {
    const hole = buildRectangle([
      x + inset,
      y + inset,
      width - 2 * inset,
      height - 2 * inset,
    ]).reverse();
    return surface.drawPolygons([buildRectangle([x, y, width, height]), hole], SHADOW_COLOR, {
      opacity: 0.022,
    });
  });
}

/** Adds a window to the left wall, with the shaft of light that it throws on the floor. */
export function addSunlitWindow(scene, wall, area, options) {
  const [x, y, width, height] = area;
  const reach = scene.random.float(0.9, 1.3);
  const drift = scene.random.float(0.1, 0.4);
  const projectToFloor = ([along, up]) => [along - up * drift, 0, -up * reach];
  const panes = [0, 0.52].flatMap((left) =>
    [0, 0.52].map((bottom) =>
      buildRectangle([x + width * left, y + height * bottom, width * 0.48, height * 0.48]),
    ),
  );
  const corners = buildRectangle(area);
  const opacity = scene.light.hasStars ? 0.14 : 0.42;

  scene.backdrop.push(
    drawInsideWindow(wall, area, options),
    wall.drawPolygons(
      panes.map((pane) => pane.map(projectToFloor)),
      '#fff2c9',
      { opacity, isEmissive: true },
    ),
  );
  scene.overlay.push(
    corners.map((corner, index) => {
      const previous = corners.at(index - 1);
      return wall.drawPolygon(
        [previous, corner, projectToFloor(corner), projectToFloor(previous)],
        'url(#beam)',
        { opacity },
      );
    }),
  );
}

export function addCeilingLamps(scene, positions, size) {
  const color = scene.random.pick([CHARCOAL, ...ACCENTS]);
  for (const [x, y, z] of positions) {
    scene.backdrop.push(
      scene.ground.drawCircle([x, z], Math.min(-z, y * 0.6), 'url(#glow)', { opacity: 0.5 }),
    );
    scene.overlay.push(drawPendantLamp(scene.painter.moveTo([x, y, z]), { color, size }));
  }
}
