import { isEnclosedSpace } from '@stowhood/domain/listing-options';

export const CANVAS = { width: 350, height: 200 };

const MARGIN = { x: 76, y: 18 };
const LABEL_GAP = 8;
const PLACEHOLDER_SIZE = { widthFt: 10, lengthFt: 16, heightFt: 8 };
const PERSON_HEIGHT_FT = 5.75;
// The horizontal and vertical extent on the canvas of one unit along a floor axis.
const AXIS_RUN = 0.9;
const AXIS_DROP = 0.36;

/** Returns `project(x, y, z)` from feet (across, toward the entrance, up) to the canvas. */
function createProjection(width, length, height) {
  const extentX = (width + length) * AXIS_RUN;
  const extentY = (width + length) * AXIS_DROP + height;
  const scale = Math.min(
    (CANVAS.width - 2 * MARGIN.x) / extentX,
    (CANVAS.height - 2 * MARGIN.y) / extentY,
  );
  const originX = CANVAS.width / 2 + (length * AXIS_RUN - extentX / 2) * scale;
  const originY = CANVAS.height / 2 + (height - extentY / 2) * scale;
  const project = (x, y, z) => ({
    x: originX + (x - y) * AXIS_RUN * scale,
    y: originY + ((x + y) * AXIS_DROP - z) * scale,
  });
  return { project, scale };
}

function offsetPoint({ x, y }, deltaX, deltaY) {
  return { x: x + deltaX, y: y + deltaY };
}

/** The canvas geometry of a SpaceDrawing. Each surface is the `points` of an SVG polygon. */
export function layOutSpace(space) {
  const width = space.widthFt ?? PLACEHOLDER_SIZE.widthFt;
  const length = space.lengthFt ?? PLACEHOLDER_SIZE.lengthFt;
  const height =
    space.heightFt ?? (isEnclosedSpace(space.spaceType) ? PLACEHOLDER_SIZE.heightFt : 0);
  const hasEntrance = Boolean(space.entranceWidthFt ?? space.entranceHeightFt);
  const entranceInset = Math.max(0, width - (space.entranceWidthFt ?? width)) / 2;
  const entranceHeight = space.entranceHeightFt ?? height;

  const { project, scale } = createProjection(
    width,
    length,
    Math.max(height, entranceHeight, PERSON_HEIGHT_FT),
  );
  const buildPolygon = (...corners) =>
    corners
      .map((corner) => project(...corner))
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  const buildWall = (start, end, top) =>
    buildPolygon([...start, 0], [...end, 0], [...end, top], [...start, top]);

  return {
    floor: buildPolygon([0, 0, 0], [width, 0, 0], [width, length, 0], [0, length, 0]),
    walls: height > 0 && {
      left: buildWall([0, 0], [0, length], height),
      back: buildWall([0, 0], [width, 0], height),
    },
    entrance:
      hasEntrance &&
      buildWall([entranceInset, length], [width - entranceInset, length], entranceHeight),
    person: { ...project(width / 2, length / 3, 0), scale },
    labelPositions: {
      width: offsetPoint(project(width / 2, length, 0), -LABEL_GAP, 2 * LABEL_GAP),
      length: offsetPoint(project(width, length / 2, 0), LABEL_GAP, 2 * LABEL_GAP),
      height: offsetPoint(project(width, 0, height / 2), LABEL_GAP, 0),
    },
  };
}
