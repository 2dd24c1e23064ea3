import { formatAccessHours } from '@stowhood/domain/access-hours';
import { ACCESS_METHOD_LABELS, ACCESS_TYPE_LABELS } from '@stowhood/domain/listing-options';
import * as Clipboard from 'expo-clipboard';
import { Platform, View } from 'react-native';
import { launchUrl } from '../../../components/account/launchUrl';
import { LocationMap } from '../../../components/map/LocationMap';
import { showToast } from '../../../components/overlay/Toast';
import { AmountRow } from '../../../components/ui/AmountRow';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

export function LocationCard({ booking }) {
  const { address, accessInstructions, role, status } = booking;
  return (
    <Card title="Location and access">
      {role === 'host' ? (
        <Text variant="label">{address}</Text>
      ) : (
        <RenterLocation booking={booking} />
      )}
      {status === 'requested' && (
        <Text variant="small" tone="quiet">
          {role === 'host'
            ? 'The renter sees this address only after you approve.'
            : 'You’ll see the exact address once the host approves.'}
        </Text>
      )}
      <Divider />
      <AccessTerms access={booking.access} />
      {Boolean(accessInstructions) && (
        <Notice icon="key" title="How to get in" message={accessInstructions} />
      )}
    </Card>
  );
}

function RenterLocation({ booking: { address, lat, lng, approxLat, approxLng } }) {
  const styles = useStyles();
  if (!address) return <LocationMap lat={approxLat} lng={approxLng} style={styles.map} />;

  function openDirections() {
    const url = Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}` : `geo:0,0?q=${lat},${lng}`;
    launchUrl(url, 'No maps app was found. Copy the address instead.');
  }

  async function copyAddress() {
    await Clipboard.setStringAsync(address);
    showToast('Address copied.');
  }

  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button };
  return (
    <>
      <LocationMap lat={lat} lng={lng} isExact style={styles.map} />
      <Text variant="label" selectable>
        {address}
      </Text>
      <View style={styles.buttons}>
        <Button
          label="Directions"
          icon="navigate-outline"
          onPress={openDirections}
          {...buttonProps}
        />
        <Button
          label="Copy"
          aria-label="Copy address"
          icon="copy-outline"
          onPress={copyAddress}
          {...buttonProps}
        />
      </View>
    </>
  );
}

function AccessTerms({ access: { accessType, accessMethod, accessHours, accessNotes } }) {
  return (
    <>
      <AmountRow label="Visits" value={ACCESS_TYPE_LABELS[accessType]} tone="quiet" />
      {accessType === 'scheduled' &&
        formatAccessHours(accessHours).map(({ days, hours }) => (
          <AmountRow key={days} label={days} value={hours} tone="quiet" />
        ))}
      {accessMethod && (
        <AmountRow label="Entry" value={ACCESS_METHOD_LABELS[accessMethod]} tone="quiet" />
      )}
      {Boolean(accessNotes) && (
        <Text variant="small" tone="quiet">
          {accessNotes}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  map: { height: 160 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
