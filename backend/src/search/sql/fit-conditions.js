import { Prisma } from '../../database/prisma.service.js';

const { sql } = Prisma;

/** Excludes the spaces for which `assessFit` gives too_big. `least` ignores an unknown side. */
export function listFitConditions({ itemLengthFt, itemWidthFt, itemHeightFt, itemAreaSqFt }) {
  return [
    itemAreaSqFt && sql`"areaSqFt" >= ${itemAreaSqFt}`,
    itemLengthFt && sql`"lengthFt" >= ${itemLengthFt}`,
    itemWidthFt && sql`least("widthFt", "entranceWidthFt") >= ${itemWidthFt}`,
    itemHeightFt && sql`least("heightFt", "entranceHeightFt", 'Infinity') >= ${itemHeightFt}`,
  ].filter(Boolean);
}

/** No space with a smaller area passes those conditions. */
export function computeMinFootprint({ itemLengthFt = 0, itemWidthFt = 0, itemAreaSqFt = 0 }) {
  return Math.max(itemAreaSqFt, Math.floor(itemLengthFt * itemWidthFt));
}
