import { SPACE_FEATURE_LABELS } from '@stowhood/domain/listing-options';
import { formatArea, formatDimensions, formatFeet } from '@stowhood/domain/typed-numbers';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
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

function listFeatures({ climateControlled, features }) {
  const options = features.map((feature) => ({
    icon: SPACE_FEATURE_ICONS[feature],
    label: SPACE_FEATURE_LABELS[feature],
  }));
  return climateControlled ? [CLIMATE_CONTROL_OPTION, ...options] : options;
}

/** A listing's description, size and features. `action` holds Button props for the header. */
export function SpaceFactsCard({ listing, action, children }) {
  const styles = useStyles();
  const { description, widthFt, lengthFt, heightFt, areaSqFt, spotCount } = listing;
  const entrance = describeEntrance(listing);
  const features = listFeatures(listing);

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
        {features.length > 0 && (
          <View style={styles.features}>
            {features.map((feature) => (
              <FactRow key={feature.label} {...feature} style={styles.feature} />
            ))}
          </View>
        )}
        {children}
      </Section>
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  features: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  // Two columns, unless a label needs more than half of the row.
  feature: { minWidth: '50%', maxWidth: '100%', paddingRight: spacing.sm },
}));
