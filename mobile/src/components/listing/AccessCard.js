import { formatAccessHours } from '@stowhood/domain/access-hours';
import { ACCESS_METHOD_LABELS, ACCESS_TYPE_LABELS } from '@stowhood/domain/listing-options';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { FactRow } from './FactRow';
import { ACCESS_METHOD_ICONS, ACCESS_TYPE_ICONS } from './optionIcons';

const ACCESS_METHOD_DETAILS = {
  key: 'The host gives you a copy',
  code: 'You get it once the host approves',
  host_present: 'You meet at each visit',
  open: 'No key or code needed',
};

function describeVisitingHours({ accessType, accessHours }) {
  if (accessType === 'anytime') return 'Visit day or night';
  if (accessType === 'by_appointment') return 'Message the host to arrange a visit';
  if (accessHours.length === 0) return 'Message the host for the hours';
  return formatAccessHours(accessHours)
    .map(({ days, hours }) => `${days}, ${hours}`)
    .join('\n');
}

/** When and how renters get in. `action` holds Button props for the header. */
export function AccessCard({ listing, action, children }) {
  const { accessType, accessMethod, accessNotes } = listing;
  return (
    <Card>
      <Section title="Access" action={action}>
        {accessType && (
          <FactRow
            icon={ACCESS_TYPE_ICONS[accessType]}
            label={ACCESS_TYPE_LABELS[accessType]}
            detail={describeVisitingHours(listing)}
          />
        )}
        {accessMethod && (
          <FactRow
            icon={ACCESS_METHOD_ICONS[accessMethod]}
            label={ACCESS_METHOD_LABELS[accessMethod]}
            detail={ACCESS_METHOD_DETAILS[accessMethod]}
          />
        )}
        {accessNotes ? <Text tone="quiet">{accessNotes}</Text> : null}
        {children}
      </Section>
    </Card>
  );
}
