import { useState } from 'react';
import { SubmitBar } from '../../../components/form/SubmitBar';
import { PinPlacementMap } from '../../../components/map/PinPlacementMap';
import { Sheet } from '../../../components/overlay/Sheet';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

const AREA_RADIUS_METERS = 900;
const RADIUS_METERS_BY_PRECISION = { pin: 150, street: 300, town: 3000, country: 2_000_000 };

/** Opens on `place`. Unless its precision is 'pin', the host must move the map before confirming. */
export function PinSheet({ place, isVisible, onConfirm, onClose }) {
  const styles = useStyles();
  const [movedPoint, setMovedPoint] = useState(null);
  const point = movedPoint ?? (place.precision === 'pin' ? place : null);

  return (
    <Sheet
      title="Place the pin"
      isVisible={isVisible}
      isScrollable={false}
      onClose={onClose}
      onClosed={() => setMovedPoint(null)}
      footer={
        <SubmitBar label="Confirm pin" isDisabled={!point} onPress={() => onConfirm(point)} />
      }
    >
      <Text variant="small" tone="quiet" style={styles.instructions}>
        Move the map until the pin is on your space.
      </Text>
      <PinPlacementMap
        initialPoint={place}
        radiusMeters={RADIUS_METERS_BY_PRECISION[place.precision] ?? AREA_RADIUS_METERS}
        onChange={setMovedPoint}
        style={styles.map}
      />
    </Sheet>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  instructions: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  map: { flexShrink: 1, height: 480, borderRadius: 0 },
}));
