import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useStyles } from '../MyListingsScreen.styles';

function describeOccupancy({ spotCount, takenSpotCount }) {
  if (spotCount > 1) return `${takenSpotCount} of ${spotCount} spots taken`;
  return takenSpotCount > 0 ? 'Rented, so it’s hidden from search.' : 'Available to rent.';
}

export function Occupancy({ listing }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { spotCount, takenSpotCount, openRequestCount } = listing;

  return (
    <>
      <View style={styles.occupancy}>
        <Text variant="small" tone="quiet">
          {describeOccupancy(listing)}
        </Text>
        {spotCount > 1 && (
          <ProgressBar
            label="Spots taken"
            progress={takenSpotCount / spotCount}
            tone="good"
            style={styles.fill}
          />
        )}
      </View>
      {openRequestCount > 0 && (
        <Button
          label={`Answer ${openRequestCount} open ${openRequestCount === 1 ? 'request' : 'requests'}`}
          icon="mail-unread-outline"
          size="small"
          onPress={() => navigation.popTo('Tabs', { screen: 'Rentals', params: { role: 'host' } })}
        />
      )}
    </>
  );
}
