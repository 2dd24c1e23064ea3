import { allowsVehicles } from '@stowhood/domain/item-suggestions';
import { createRandom } from '../scenes/engine/random.js';
import {
  ACCESS_INSTRUCTIONS,
  ACCESS_SCHEDULES,
  CLIMATE_SENTENCES,
  CLOSING_SENTENCES,
  HOUSE_RULES,
  OPTIONAL_FEATURE_SENTENCES,
} from './content/listing-phrases.js';
import { SPACE_TEMPLATES } from './content/space-templates.js';

const OPTIONAL_FEATURE_SHARE = 0.4;
const WEIGHTED_TEMPLATES = Object.values(SPACE_TEMPLATES).flatMap((template) =>
  Array(template.weight).fill(template),
);
const ACCESS_TYPES_BY_METHOD = {
  open: ['anytime'],
  code: ['anytime', 'anytime', 'scheduled'],
  key: ['anytime', 'scheduled'],
  host_present: ['by_appointment', 'by_appointment', 'scheduled'],
};

/**
 * The fields of `POST /listings`, photos aside, for a space at `location`. One location always gives
 * the same fields. Without `templateName`, the location also decides the kind of space.
 */
export function generateListing({ address, lat, lng, neighborhood }, templateName) {
  const random = createRandom(address);
  const template = templateName ? SPACE_TEMPLATES[templateName] : random.pick(WEIGHTED_TEMPLATES);
  return {
    address,
    lat,
    lng,
    spaceType: template.spaceType,
    title: `${random.pick(template.titles)} in ${neighborhood}`,
    ...generateSizeAndPrice(template, random),
    ...generateDescription(template, random),
    ...generateAccess(template, random),
    ...generateRules(template, random),
  };
}

function generateSizeAndPrice({ sizes, prices, entrances = [[]], spotCounts = [1] }, random) {
  const sizeIndex = random.integer(0, sizes.length - 1);
  const [widthFt, lengthFt, heightFt] = sizes[sizeIndex];
  const [entranceWidthFt, entranceHeightFt] = random.pick(entrances);
  const dollars = prices[sizeIndex] * random.float(0.8, 1.2);
  const dollarStep = dollars < 60 ? 1 : 5;
  return {
    widthFt,
    lengthFt,
    heightFt,
    entranceWidthFt,
    entranceHeightFt,
    spotCount: random.pick(spotCounts),
    monthlyPriceCents: Math.round(dollars / dollarStep) * dollarStep * 100,
  };
}

function generateDescription({ descriptions, features, climateControlShare = 0 }, random) {
  const extraFeatures = Object.keys(OPTIONAL_FEATURE_SENTENCES).filter(() =>
    random.boolean(OPTIONAL_FEATURE_SHARE),
  );
  const climateControlled = random.boolean(climateControlShare);
  const sentenceChoices = [
    ...(climateControlled ? [CLIMATE_SENTENCES] : []),
    ...extraFeatures.map((feature) => OPTIONAL_FEATURE_SENTENCES[feature]),
    CLOSING_SENTENCES,
  ];
  return {
    climateControlled,
    features: [...new Set([...features, ...extraFeatures])],
    description: `${random.pick(descriptions)}\n\n${sentenceChoices.map(random.pick).join(' ')}`,
  };
}

function generateAccess({ accessMethods, accessNotes }, random) {
  const accessMethod = random.pick(accessMethods);
  const accessType = random.pick(ACCESS_TYPES_BY_METHOD[accessMethod]);
  return {
    accessMethod,
    accessType,
    accessHours: accessType === 'scheduled' ? random.pick(ACCESS_SCHEDULES) : [],
    accessNotes: random.pick(accessNotes),
    accessInstructions: ACCESS_INSTRUCTIONS[accessMethod](random.integer(1000, 9999)),
  };
}

function generateRules(template, random) {
  const { allowedItems } = template;
  if (!allowsVehicles(template))
    return { allowedItems, houseRules: random.pick(HOUSE_RULES.goods) };

  const vehicleConditions = ['registered', 'insured', 'no_leaks'].filter(() => random.boolean(0.7));
  if (allowedItems.includes('boat')) vehicleConditions.push('on_trailer');
  return { allowedItems, vehicleConditions, houseRules: random.pick(HOUSE_RULES.vehicles) };
}
