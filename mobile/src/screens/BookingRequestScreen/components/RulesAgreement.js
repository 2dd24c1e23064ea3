import { listApplicableConditions } from '@stowhood/domain/item-rules';
import { VEHICLE_CONDITION_LABELS } from '@stowhood/domain/listing-options';
import { useController } from 'react-hook-form';
import { Checkbox } from '../../../components/form/Checkbox';
import { ProhibitedList } from '../../../components/items/ProhibitedList';
import { FactRow } from '../../../components/listing/FactRow';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';

export function RulesAgreement({ control, listing, itemCategory }) {
  const { field } = useController({ control, name: 'acceptRules' });
  const conditions = listApplicableConditions(itemCategory, listing.vehicleConditions);

  return (
    <Card title="The rules">
      {conditions.length > 0 && (
        <FactRow
          icon="car-outline"
          label="The host’s conditions"
          detail={conditions.map((condition) => VEHICLE_CONDITION_LABELS[condition]).join(' · ')}
        />
      )}
      {Boolean(listing.houseRules) && (
        <FactRow icon="reader-outline" label="House rules" detail={listing.houseRules} />
      )}
      <ProhibitedList />
      <Divider />
      <Checkbox label="I agree to these rules" value={field.value} onChange={field.onChange} />
    </Card>
  );
}
