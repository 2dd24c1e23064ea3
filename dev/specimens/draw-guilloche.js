const WAVE_COUNT = 36;

/** The fine wavy lines that are printed behind a document's text. */
export function drawGuilloche({ width, height, color }) {
  const waves = Array.from({ length: WAVE_COUNT }, (_, index) => {
    const y = 30 + ((height - 60) * index) / WAVE_COUNT;
    const halfPeriod = (width - 40) / 6;
    const amplitude = 44 * Math.sin(index / 2.5);
    return `M20 ${y}q${halfPeriod / 2} ${amplitude} ${halfPeriod} 0${`t${halfPeriod} 0`.repeat(5)}`;
  });
  return `<path d="${waves.join('')}" fill="none" stroke="${color}" stroke-width="1.2"/>`;
}
