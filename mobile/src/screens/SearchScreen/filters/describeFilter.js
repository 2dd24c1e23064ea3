import { describeItem } from '@stowhood/domain/item-presets';
import {
  ACCESS_TYPE_LABELS,
  SPACE_FEATURE_LABELS,
  SPACE_TYPE_LABELS,
} from '@stowhood/domain/listing-options';
import { formatPrice } from '@stowhood/domain/money';
import { formatArea } from '@stowhood/domain/typed-numbers';
import { CLIMATE_CONTROL_OPTION } from '../../../components/listing/optionIcons';

function describeValues(values, labels) {
  if (values.length > 2) return `${labels[values[0]]} +${values.length - 1}`;
  return values.map((value) => labels[value]).join(', ');
}

const DESCRIBERS = {
  item: describeItem,
  spaceType: (values) => describeValues(values, SPACE_TYPE_LABELS),
  maxPriceCents: (cents) => `Up to ${formatPrice(cents)}`,
  minAreaSqFt: (areaSqFt) => `${formatArea(areaSqFt)} or more`,
  accessType: (values) => describeValues(values, ACCESS_TYPE_LABELS),
  climateControlled: () => CLIMATE_CONTROL_OPTION.label,
  features: (values) => describeValues(values, SPACE_FEATURE_LABELS),
};

/** The short label of the active filter `name`, such as "Up to $150". */
export function describeFilter(name, filters) {
  return DESCRIBERS[name](filters[name]);
}
