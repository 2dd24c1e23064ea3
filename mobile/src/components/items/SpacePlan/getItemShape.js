import { findPreset } from '@stowhood/domain/item-presets';
import { CRATE_SHAPE, VEHICLE_SHAPES } from './shapes';

const DEFAULT_SHAPE_NAMES = { vehicle: 'car', boat: 'boat', rv: 'motorhome' };

export function getItemShape(item) {
  const shapeName = findPreset(item)?.shape ?? DEFAULT_SHAPE_NAMES[item.itemCategory];
  return VEHICLE_SHAPES[shapeName] ?? CRATE_SHAPE;
}
