import sharp from 'sharp';

/**
 * Returns the sharp pipeline `image` as a camera that is not square to it sees it. `keystone.x` is
 * the relative difference in scale between the left and right edges; `keystone.y`, top and bottom.
 */
export async function applyPerspective(image, keystone) {
  const { data, info } = await image.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const rowLength = width * channels;
  const output = Buffer.alloc(data.length);

  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const offsetX = column / width - 0.5;
      const offsetY = row / height - 0.5;
      const depth = 1 + keystone.x * offsetX + keystone.y * offsetY;
      const x = (offsetX / depth + 0.5) * width;
      const y = (offsetY / depth + 0.5) * height;
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;

      const fractionX = x - Math.floor(x);
      const fractionY = y - Math.floor(y);
      for (let channel = 0; channel < channels; channel += 1) {
        const upperIndex = Math.floor(y) * rowLength + Math.floor(x) * channels + channel;
        const lowerIndex = upperIndex + rowLength;
        const upper = data[upperIndex] * (1 - fractionX) + data[upperIndex + channels] * fractionX;
        const lower = data[lowerIndex] * (1 - fractionX) + data[lowerIndex + channels] * fractionX;
        output[row * rowLength + column * channels + channel] = upper + (lower - upper) * fractionY;
      }
    }
  }
  return sharp(output, { raw: { width, height, channels } });
}
