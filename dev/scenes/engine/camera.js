import { normalizeVector, subtractVectors } from './vectors.js';

export const IMAGE_SIZE = { width: 1200, height: 900 };

const NEAR_PLANE = 0.5;

/** A level pinhole camera. Like a shift lens, it centers `target` and keeps verticals vertical. */
export class Camera {
  constructor({ eye, target, focalLength, isMirrored }) {
    this.eye = eye;
    this.focalLength = focalLength;
    this.horizontalSign = isMirrored ? -1 : 1;
    this.forward = normalizeVector(subtractVectors(target, eye).with(1, 0));
    const [, height, depth] = this.toViewSpace(target);
    this.horizon = IMAGE_SIZE.height / 2 + (focalLength * height) / depth;
  }

  toViewSpace(point) {
    const [x, y, z] = subtractVectors(point, this.eye);
    const [sine, , cosine] = this.forward;
    return [(x * cosine - z * sine) * this.horizontalSign, y, x * sine + z * cosine];
  }

  toPixel([x, y, depth]) {
    const scale = this.focalLength / depth;
    return [IMAGE_SIZE.width / 2 + x * scale, this.horizon - y * scale].map(
      (value) => Math.round(value * 10) / 10,
    );
  }

  /** Returns `{ pixel, scale }` in pixels per foot, or null for a point behind the camera. */
  projectPoint(point) {
    const viewPoint = this.toViewSpace(point);
    if (viewPoint[2] < NEAR_PLANE) return null;
    return { pixel: this.toPixel(viewPoint), scale: this.focalLength / viewPoint[2] };
  }

  /** SVG path data for the part of a polygon in front of the camera; empty if it is out of frame. */
  projectPolygon(points) {
    const viewPoints = points.map((point) => this.toViewSpace(point));
    const pixels = [];
    for (const [index, end] of viewPoints.entries()) {
      const start = viewPoints.at(index - 1);
      if (start[2] < NEAR_PLANE !== end[2] < NEAR_PLANE) {
        const fraction = (NEAR_PLANE - start[2]) / (end[2] - start[2]);
        pixels.push(
          this.toPixel(start.map((value, axis) => value + (end[axis] - value) * fraction)),
        );
      }
      if (end[2] >= NEAR_PLANE) pixels.push(this.toPixel(end));
    }
    const isOutOfFrame = [IMAGE_SIZE.width, IMAGE_SIZE.height].some(
      (limit, axis) =>
        pixels.every((pixel) => pixel[axis] < 0) || pixels.every((pixel) => pixel[axis] > limit),
    );
    return isOutOfFrame ? '' : `M${pixels.join(' ')}Z`;
  }
}
