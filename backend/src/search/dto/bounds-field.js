import { CustomField } from '../../http/dto-fields.js';

const NUMBER_PATTERN = /^-?(\d+(\.\d*)?|\.\d+)(e-?\d+)?$/i;

function parseEdges(text) {
  return text.split(',').map((part) => (NUMBER_PATTERN.test(part.trim()) ? Number(part) : NaN));
}

function validateEdges(edges, name) {
  if (!Array.isArray(edges) || edges.length !== 4 || !edges.every(Number.isFinite)) {
    return `${name} must be four numbers: west,south,east,north.`;
  }
  const [west, south, east, north] = edges;
  if (Math.abs(west) > 180 || Math.abs(east) > 180) {
    return `${name} must have west and east between -180 and 180.`;
  }
  if (Math.abs(south) > 90 || Math.abs(north) > 90) {
    return `${name} must have south and north between -90 and 90.`;
  }
  return south > north ? `${name} is upside down: south is greater than north.` : undefined;
}

/** Reads "west,south,east,north" into an array of four numbers. */
export function BoundsField() {
  return CustomField(
    {
      schema: { type: String, example: '-87.72,41.88,-87.63,41.95' },
      parseText: parseEdges,
      validate: validateEdges,
    },
    { description: 'west,south,east,north. West is greater than east across the antimeridian.' },
  );
}
