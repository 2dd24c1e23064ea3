import { PROHIBITED_ITEMS } from '@stowhood/domain/prohibited-items';
import { FactRow } from '../listing/FactRow';

export function ProhibitedList() {
  return (
    <FactRow
      icon="ban-outline"
      tone="bad"
      label="Never allowed on Stowhood"
      detail={PROHIBITED_ITEMS.map(({ label }) => label).join('\n')}
    />
  );
}
