import { Camera, IMAGE_SIZE } from './camera.js';
import { buildIndoorLight, DAYLIGHTS, LAMP_COLOR, SHADOW_COLOR } from './lighting.js';
import { Painter } from './painter.js';
import { createRandom } from './random.js';
import { encodeJpeg } from './svg.js';
import { computeBounds, computeGroundHull, sortBackToFront } from './vectors.js';

const defineStops = (color, opacities) =>
  opacities
    .map(
      (opacity, index) =>
        `<stop offset="${index / (opacities.length - 1)}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');

const GRADIENTS = `
  <radialGradient id="glow">${defineStops(LAMP_COLOR, [0.75, 0.34, 0.14, 0.04, 0])}</radialGradient>
  <radialGradient id="stain">${defineStops(SHADOW_COLOR, [0.2, 0.1, 0])}</radialGradient>
  <linearGradient id="beam" x2="0" y2="1">${defineStops('#fff3d0', [0.34, 0.12, 0])}</linearGradient>
  <linearGradient id="falloff" x2="0" y2="1">${defineStops(SHADOW_COLOR, [0, 0.04, 0.18])}</linearGradient>`;

/** A picture is painted as its backdrop, ground shadows, props from back to front, and overlay. */
export class Scene {
  backdrop = [];
  overlay = [];
  #shadows = [];
  #props = [];
  #propPoints = null;
  #idCount = 0;

  /** `view` is `{ eye, target, focalLength, isIndoors? }`. Views of one seed share their light. */
  constructor(seed, view) {
    this.random = createRandom(seed);
    const daylight = this.random.pick(DAYLIGHTS);
    this.isIndoors = view.isIndoors;
    this.light = view.isIndoors ? buildIndoorLight(daylight) : daylight;

    const [x, y, z] = view.eye;
    this.camera = new Camera({
      eye: [x * this.random.float(0.55, 1.15), y * this.random.float(0.9, 1.12), z],
      target: view.target,
      focalLength: view.focalLength * this.random.float(0.95, 1.08),
      isMirrored: this.random.boolean(),
    });
    this.painter = new Painter(this);
    this.ground = this.painter.createHorizontalFrame();
  }

  createId() {
    this.#idCount += 1;
    return `id${this.#idCount}`;
  }

  /** Adds `drawProp(painter, options)`, standing at `[x, z]` and turned by `options.yaw` degrees. */
  addProp(drawProp, [x, z], options = {}) {
    this.#propPoints = [[x, 0, z]];
    const markup = drawProp(this.painter.moveTo([x, 0, z], options.yaw), options);
    this.#props.push({ markup, ...computeBounds(this.#propPoints) });
    this.#propPoints = null;
  }

  extendProp(points) {
    this.#propPoints?.push(...points);
  }

  /** Only props cast shadows. */
  castShadow(points) {
    if (!this.#propPoints) return;
    const [lightX, lightY, lightZ] = this.light.direction;
    // Shadows lean toward the viewer, where they show, whatever side the light is on.
    const groundPoints = points.map(([x, y, z]) => [
      x - (y * lightX) / lightY,
      0,
      z + (0.35 * y * lightZ) / lightY,
    ]);
    this.#shadows.push(
      this.camera.projectPolygon(
        computeGroundHull(groundPoints.map((point) => this.clampToFloor(point))),
      ),
    );
  }

  clampToFloor([x, y, z]) {
    if (!this.floorWidth) return [x, y, z];
    return [Math.max(-this.floorWidth / 2, Math.min(this.floorWidth / 2, x)), y, Math.min(0, z)];
  }

  renderJpeg() {
    const shadows = `<path d="${this.#shadows.join('')}" fill="${SHADOW_COLOR}" fill-opacity="${this.isIndoors ? 0.2 : 0.25}"/>`;
    const props = sortBackToFront(this.#props, this.camera.eye).map(({ markup }) => markup);
    const skyStops = this.light.sky.map(
      (color, index) => `<stop offset="${index * 0.46}" stop-color="${color}"/>`,
    );
    const sky = `<linearGradient id="sky" x2="0" y2="1">${skyStops.join('')}</linearGradient>`;
    return encodeJpeg([GRADIENTS, sky, this.backdrop, shadows, props, this.overlay], IMAGE_SIZE);
  }
}
