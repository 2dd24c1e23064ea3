import { SPACE_TYPE_LABELS } from '@stowhood/domain/listing-options';

export function getDisplayTitle({ title, spaceType }) {
  return title || `Untitled ${SPACE_TYPE_LABELS[spaceType]?.toLowerCase() ?? 'listing'}`;
}
