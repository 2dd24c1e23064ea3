import { LocationMap } from '../../../components/map/LocationMap';
import { Section } from '../../../components/ui/Section';
import { createStyleHook } from '../../../theme/createStyleHook';
import { PublicLocationMap } from './PublicLocationMap';

export function LocationPreview({ pin, savedListing, onAdjustPin }) {
  const styles = useStyles();
  return (
    <>
      <Section
        title="Your renter sees"
        action={{ label: 'Adjust pin', onPress: onAdjustPin }}
        style={styles.section}
      >
        <LocationMap {...pin} isExact style={styles.exactMap} />
      </Section>
      <Section title="Everyone else sees">
        <PublicLocationMap pin={pin} savedListing={savedListing} />
      </Section>
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  section: { gap: 0, marginTop: -spacing.sm },
  exactMap: { height: 140 },
}));
