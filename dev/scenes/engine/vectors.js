/** A vector is `[x, y, z]` in feet: x to the right, y up, z away from the viewer. */

export const AXES = [0, 1, 2];

export function subtractVectors(first, second) {
  return first.map((value, axis) => value - second[axis]);
}

export function computeDotProduct(first, second) {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function normalizeVector(vector) {
  const length = Math.hypot(...vector) || 1;
  return vector.map((value) => value / length);
}

export function computeCentroid(points) {
  return AXES.map((axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length);
}

/** The unit normal of a polygon, by Newell's method, on the side that `direction` points to. */
export function computeNormal(points, direction) {
  const normal = AXES.map((axis) => {
    const [second, third] = [(axis + 1) % 3, (axis + 2) % 3];
    return points.reduce((sum, point, index) => {
      const previous = points.at(index - 1);
      return sum + (previous[second] - point[second]) * (previous[third] + point[third]);
    }, 0);
  });
  const sign = computeDotProduct(normal, direction) < 0 ? -1 : 1;
  return normalizeVector(normal).map((value) => value * sign);
}

export function computeBounds(points) {
  const values = AXES.map((axis) => points.map((point) => point[axis]));
  return {
    min: values.map((list) => Math.min(...list)),
    max: values.map((list) => Math.max(...list)),
  };
}

/** The convex hull of points on the ground, by the monotone chain algorithm. */
export function computeGroundHull(points) {
  const isLeftTurn = (first, second, third) =>
    (second[0] - first[0]) * (third[2] - first[2]) > (second[2] - first[2]) * (third[0] - first[0]);
  const buildChain = (orderedPoints) => {
    const chain = [];
    for (const point of orderedPoints) {
      while (chain.length > 1 && !isLeftTurn(chain.at(-2), chain.at(-1), point)) chain.pop();
      chain.push(point);
    }
    return chain.slice(0, -1);
  };
  const sortedPoints = points.toSorted(
    (first, second) => first[0] - second[0] || first[2] - second[2],
  );
  return [...buildChain(sortedPoints), ...buildChain(sortedPoints.toReversed())];
}

/** Orders `{ min, max }` boxes for the painter's algorithm: each follows those that it may hide. */
export function sortBackToFront(items, eye) {
  const measureDistance = ({ min, max }) =>
    Math.hypot(...subtractVectors(computeCentroid([min, max]), eye));
  const isBeyond = (far, near) =>
    AXES.some(
      (axis) =>
        (far.min[axis] >= near.max[axis] - 0.01 && eye[axis] < far.min[axis]) ||
        (far.max[axis] <= near.min[axis] + 0.01 && eye[axis] > far.max[axis]),
    );

  const unvisitedItems = new Set(
    items.toSorted((first, second) => measureDistance(second) - measureDistance(first)),
  );
  const sortedItems = [];
  const visitItem = (item) => {
    unvisitedItems.delete(item);
    for (const other of unvisitedItems) {
      if (isBeyond(other, item) && !isBeyond(item, other)) visitItem(other);
    }
    sortedItems.push(item);
  };
  for (const item of unvisitedItems) visitItem(item);
  return sortedItems;
}
