import { allowsVehicles } from '@stowhood/domain/item-suggestions';
import {
  ITEM_CATEGORIES,
  ITEM_CATEGORY_LABELS,
  VEHICLE_CONDITION_LABELS,
} from '@stowhood/domain/listing-options';
import { ProhibitedList } from '../items/ProhibitedList';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { FactRow } from './FactRow';

function joinLabels(values, labels) {
  return values.map((value) => labels[value]).join(' · ');
}

/** What the host allows, with their conditions. `action` holds Button props for the header. */
export function StorageRulesCard({ listing, action, children }) {
  const { allowedItems, vehicleConditions, houseRules } = listing;
  const excludedItems = ITEM_CATEGORIES.filter((category) => !allowedItems.includes(category));
  const facts = [
    {
      icon: 'checkmark-circle',
      tone: 'good',
      label: 'Allowed',
      detail: joinLabels(allowedItems, ITEM_CATEGORY_LABELS),
    },
    {
      icon: 'close-circle-outline',
      tone: 'quiet',
      label: 'Not allowed',
      detail: joinLabels(excludedItems, ITEM_CATEGORY_LABELS),
    },
    {
      icon: 'car-outline',
      label: 'For vehicles, boats and RVs',
      detail: allowsVehicles(listing) && joinLabels(vehicleConditions, VEHICLE_CONDITION_LABELS),
    },
    { icon: 'reader-outline', label: 'House rules', detail: houseRules },
  ].filter(({ detail }) => detail);

  return (
    <Card>
      <Section title="What you can store" action={action}>
        {facts.map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
        <ProhibitedList />
        {children}
      </Section>
    </Card>
  );
}
