import { getLongitudeSpan, projectToMercator, wrapLongitude } from '@stowhood/domain/geo';
import { formatPrice } from '@stowhood/domain/money';
import { getPublicPoint } from '../../../components/listing/getPublicPoint';

const PILL_HEIGHT = 30;
const PILL_PADDING = 20;
const CHARACTER_WIDTH = 8.5;
const DOT_SIZE = 14;
// The clear space that a pill and a dot need around them, in points.
const PILL_SPACING = 5;
const DOT_SPACING = -6;

/**
 * Returns the pins `{ card, label, isDot, cardCount, width, height }` for a map `mapWidth` points
 * wide. Earlier cards take priority: a later one becomes a dot where its pill would overlap, and
 * adds to the `cardCount` of a pill that would hide its dot.
 */
export function layOutPins(cards, bounds, mapWidth) {
  const pointsPerDegree = mapWidth / getLongitudeSpan(bounds);
  const pills = [];

  function findOverlappingPill(pin, spacing) {
    return pills.find((pill) => {
      const distanceX = Math.abs(wrapLongitude(pin.x - pill.x)) * pointsPerDegree;
      const distanceY = Math.abs(pin.y - pill.y) * pointsPerDegree;
      return (
        distanceX < (pin.width + pill.width) / 2 + spacing &&
        distanceY < (pin.height + pill.height) / 2 + spacing
      );
    });
  }

  const candidateDots = [];
  for (const pill of cards.map(buildPill)) {
    if (!findOverlappingPill(pill, PILL_SPACING)) pills.push(pill);
    else candidateDots.push({ ...pill, isDot: true, width: DOT_SIZE, height: DOT_SIZE });
  }

  const dots = [];
  for (const dot of candidateDots) {
    const coveringPill = findOverlappingPill(dot, DOT_SPACING);
    if (coveringPill) coveringPill.cardCount += 1;
    else dots.push(dot);
  }
  return [...dots, ...pills];
}

function buildPill(card) {
  const label = formatPrice(card.monthlyPriceCents);
  return {
    ...projectToMercator(getPublicPoint(card)),
    card,
    label,
    isDot: false,
    cardCount: 1,
    width: Math.round(label.length * CHARACTER_WIDTH) + PILL_PADDING,
    height: PILL_HEIGHT,
  };
}
