import { SPACE_FEATURE_LABELS } from '@stowhood/domain/listing-options';
import { formatArea, formatDimensions, formatFeet } from '@stowhood/domain/typed-numbers';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { FactRow } from './FactRow';
import { CLIMATE_CONTROL_OPTION, SPACE_FEATURE_ICONS } from './optionIcons';

function describeEntrance({ entranceWidthFt, entranceHeightFt }) {
  return [
    entranceWidthFt && `${formatFeet(entranceWidthFt)} wide`,
    entranceHeightFt && `${formatFeet(entranceHeightFt)} high`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** A listing's description, size and features. `action` holds Button props for the header. */
export function SpaceFactsCard({ listing, action, children }) {
  const { description, widthFt, lengthFt, heightFt, areaSqFt, spotCount } = listing;
  const entrance = describeEntrance(listing);

  return (
    <Card>
      <Section title="The space" action={action}>
        {description ? <Text>{description}</Text> : null}
        {Boolean(areaSqFt) && (
          <FactRow
            icon="resize-outline"
            label={`${formatDimensions({ widthFt, lengthFt })} · ${formatArea(areaSqFt)}`}
            detail={heightFt && `${formatFeet(heightFt)} high`}
          />
        )}
        {entrance ? <FactRow icon="enter-outline" label="Entrance" detail={entrance} /> : null}
        {spotCount > 1 && <FactRow icon="grid-outline" label={`${spotCount} identical spots`} />}
        {listing.climateControlled && <FactRow {...CLIMATE_CONTROL_OPTION} />}
        {listing.features.map((feature) => (
          <FactRow
            key={feature}
            icon={SPACE_FEATURE_ICONS[feature]}
            label={SPACE_FEATURE_LABELS[feature]}
          />
        ))}
        {children}
      </Section>
    </Card>
  );
}
