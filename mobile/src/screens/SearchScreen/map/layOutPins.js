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
 * Returns `{ card, label, isDot, width, height }` for each card that has room on a map `mapWidth`
 * points wide. Earlier cards take priority: a later one becomes a dot where its pill would overlap,
 * and is left out where its dot would be hidden too.
 */
export function layOutPins(cards, bounds, mapWidth) {
  const pointsPerDegree = mapWidth / getLongitudeSpan(bounds);

  function hasRoom(pin, placedPins, spacing) {
    return placedPins.every((other) => {
      const distanceX = Math.abs(wrapLongitude(pin.x - other.x)) * pointsPerDegree;
      const distanceY = Math.abs(pin.y - other.y) * pointsPerDegree;
      return (
        distanceX >= (pin.width + other.width) / 2 + spacing ||
        distanceY >= (pin.height + other.height) / 2 + spacing
      );
    });
  }

  const pills = [];
  const candidateDots = [];
  for (const pill of cards.map(buildPill)) {
    if (hasRoom(pill, pills, PILL_SPACING)) pills.push(pill);
    else candidateDots.push({ ...pill, isDot: true, width: DOT_SIZE, height: DOT_SIZE });
  }

  const dots = [];
  for (const dot of candidateDots) {
    if (hasRoom(dot, [...pills, ...dots], DOT_SPACING)) dots.push(dot);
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
    width: Math.round(label.length * CHARACTER_WIDTH) + PILL_PADDING,
    height: PILL_HEIGHT,
  };
}
