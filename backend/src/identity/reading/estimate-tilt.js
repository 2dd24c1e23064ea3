const SAMPLING_STEP = 3;

/**
 * Estimates the clockwise tilt of a grayscale image's edges, from -45° to 45°. On the back of a
 * license most edges belong to the barcode.
 */
export function estimateTiltDegrees(pixels, { width, height }) {
  let sineSum = 0;
  let cosineSum = 0;
  for (let row = 1; row < height - 1; row += SAMPLING_STEP) {
    for (let column = 1; column < width - 1; column += SAMPLING_STEP) {
      const index = row * width + column;
      const gradientX = computeGradient(pixels, index, 1, width);
      const gradientY = computeGradient(pixels, index, width, 1);
      const weight = gradientX ** 2 + gradientY ** 2;
      // Multiplying by 4 gives edges that are a quarter turn apart the same direction.
      const angle = 4 * Math.atan2(gradientY, gradientX);
      sineSum += weight * Math.sin(angle);
      cosineSum += weight * Math.cos(angle);
    }
  }
  return (Math.atan2(sineSum, cosineSum) / 4) * (180 / Math.PI);
}

// The Scharr operator. A plain difference overstates the tilt of a barcode's thin bars.
function computeGradient(pixels, index, stride, crossStride) {
  const computeDifference = (center) => pixels[center + stride] - pixels[center - stride];
  return (
    3 * computeDifference(index - crossStride) +
    10 * computeDifference(index) +
    3 * computeDifference(index + crossStride)
  );
}
