import { shadeColor } from './lighting.js';
import { joinMarkup, mapRange } from './svg.js';
import {
  AXES,
  computeCentroid,
  computeDotProduct,
  computeNormal,
  sortBackToFront,
  subtractVectors,
} from './vectors.js';

const IDENTITY_BASIS = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

export function buildEllipse([x, y], radiusX, radiusY = radiusX) {
  return mapRange(0, 2 * Math.PI, Math.PI / 14, (angle) => [
    x + radiusX * Math.cos(angle),
    y + radiusY * Math.sin(angle),
  ]);
}

export function buildRectangle([x, y, width, height]) {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

/**
 * Draws in a local frame of a scene, and returns SVG markup. Flat shapes lie in the frame's x-y
 * plane. Their `style` is `{ opacity?, isEmissive? }`; an emissive color is not shaded.
 */
export class Painter {
  constructor(scene, origin = [0, 0, 0], basis = IDENTITY_BASIS) {
    Object.assign(this, { scene, origin, basis, random: scene.random, light: scene.light });
    this.eye = basis.map((axis) =>
      computeDotProduct(axis, subtractVectors(scene.camera.eye, origin)),
    );
    this.isFrontVisible = this.eye[2] < 0;
    this.normal = basis[2].map((value) => (this.isFrontVisible ? -value : value));
  }

  toWorld([x, y, z = 0]) {
    const [right, up, back] = this.basis;
    return AXES.map((axis) => this.origin[axis] + x * right[axis] + y * up[axis] + z * back[axis]);
  }

  /** A frame at `position`. Its front faces -z; a `yaw` of 90 degrees turns it to face +x. */
  moveTo(position, yaw = 0) {
    const [cosine, sine] = [Math.cos, Math.sin].map((compute) => compute((yaw * Math.PI) / 180));
    const basis = [
      [cosine, 0, sine],
      [0, 1, 0],
      [-sine, 0, cosine],
    ].map((axis) => subtractVectors(this.toWorld(axis), this.origin));
    return new Painter(this.scene, this.toWorld(position), basis);
  }

  /** A frame whose flat shapes lie level at `height`, with their y along this frame's z. */
  createHorizontalFrame(height = 0) {
    const [right, up, back] = this.basis;
    return new Painter(this.scene, this.toWorld([0, height, 0]), [right, back, up]);
  }

  shadeColor(color) {
    return shadeColor(color, this.normal, this.light);
  }

  tracePolygon(points) {
    return this.scene.camera.projectPolygon(points.map((point) => this.toWorld(point)));
  }

  drawPolygons(polygons, color, { opacity = 1, isEmissive } = {}) {
    const pathData = polygons.map((points) => this.tracePolygon(points)).join('');
    const fill = isEmissive || color.startsWith('url') ? color : this.shadeColor(color);
    return pathData && `<path d="${pathData}" fill="${fill}" fill-opacity="${opacity}"/>`;
  }

  drawPolygon(points, color, style) {
    return this.drawPolygons([points], color, style);
  }

  /** A rectangle is `[x, y, width, height]`. */
  drawRectangles(rectangles, color, style) {
    return this.drawPolygons(rectangles.map(buildRectangle), color, style);
  }

  drawRectangle(rectangle, color, style) {
    return this.drawRectangles([rectangle], color, style);
  }

  drawCircle(center, radius, color, style) {
    return this.drawPolygon(buildEllipse(center, radius), color, style);
  }

  drawPolyline(points, width, color, style) {
    const segments = points.slice(1).map(([endX, endY], index) => {
      const [startX, startY] = points[index];
      const scale = width / 2 / Math.hypot(endX - startX, endY - startY);
      const [offsetX, offsetY] = [(startY - endY) * scale, (endX - startX) * scale];
      return [
        [startX + offsetX, startY + offsetY],
        [endX + offsetX, endY + offsetY],
        [endX - offsetX, endY - offsetY],
        [startX - offsetX, startY - offsetY],
      ];
    });
    return this.drawPolygons(segments, color, style);
  }

  /** Shows `markup` only within `points`, as through a doorway. */
  clipToPolygon(points, markup) {
    const id = this.scene.createId();
    return `<clipPath id="${id}"><path d="${this.tracePolygon(points)}"/></clipPath><g clip-path="url(#${id})">${joinMarkup(markup)}</g>`;
  }

  /** Draws 2D `markup`, in feet with y downward, facing the camera at `position`. */
  drawSprite(position, markup, size = 1) {
    const worldPosition = this.toWorld(position);
    this.scene.extendProp([worldPosition]);
    const projection = this.scene.camera.projectPoint(worldPosition);
    return (
      projection &&
      `<g transform="translate(${projection.pixel}) scale(${projection.scale * size})">${joinMarkup(markup)}</g>`
    );
  }

  drawGlow(position, radius) {
    return this.drawSprite(position, `<circle r="${radius}" fill="url(#glow)"/>`);
  }

  /** A convex solid through `sections`, which are outlines with equal numbers of points. */
  drawSolid(sections, color) {
    const rings = sections.map((section) => section.map((point) => this.toWorld(point)));
    const sides = rings
      .slice(1)
      .flatMap((ring, ringIndex) =>
        ring.map((point, index) => [
          point,
          ring.at(index - 1),
          rings[ringIndex].at(index - 1),
          rings[ringIndex][index],
        ]),
      );
    const center = computeCentroid(rings.flat());
    this.scene.extendProp(rings.flat());
    this.scene.castShadow(rings.flat());

    return [rings[0], rings.at(-1), ...sides].map((face) => {
      const faceCenter = computeCentroid(face);
      const normal = computeNormal(face, subtractVectors(faceCenter, center));
      if (computeDotProduct(normal, subtractVectors(this.scene.camera.eye, faceCenter)) <= 0)
        return '';
      const pathData = this.scene.camera.projectPolygon(face);
      const fill = shadeColor(color, normal, this.light);
      // The stroke hides the antialiased seams between faces.
      return pathData && `<path d="${pathData}" fill="${fill}" stroke="${fill}"/>`;
    });
  }

  /** Extrudes an x-y `outline` from z = `front` to z = `back`. */
  drawPrism(outline, [front, back], color) {
    return this.drawSolid(
      [front, back].map((z) => outline.map(([x, y]) => [x, y, z])),
      color,
    );
  }

  /** A box is `[x, y, z, width, height, depth]`. */
  drawBox([x, y, z, width, height, depth], color) {
    return this.drawPrism(buildRectangle([x, y, width, height]), [z, z + depth], color);
  }

  /** Draws `{ box, color }` and ready-drawn `{ box, markup }` parts from back to front. */
  drawParts(parts) {
    const items = parts.flat(Infinity).map(({ box, color, markup }) => ({
      min: box.slice(0, 3),
      max: AXES.map((axis) => box[axis] + box[axis + 3]),
      markup: markup ?? this.drawBox(box, color),
    }));
    return sortBackToFront(items, this.eye).map(({ markup }) => markup);
  }

  /** Turns a convex `profile` of `[radius, y]` pairs around the frame's vertical axis. */
  drawLathe(profile, color) {
    return this.drawSolid(
      profile.map(([radius, y]) => buildEllipse([0, 0], radius).map(([x, z]) => [x, y, z])),
      color,
    );
  }
}
