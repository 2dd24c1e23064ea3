import { useNavigation } from '@react-navigation/native';
import { HANDOVER_KIND_LABELS } from '@stowhood/domain/booking-rules';
import { View } from 'react-native';
import { useConfirmHandover } from '../../../api/bookings';
import { formatBookingDate } from '../../../components/bookings/bookingPresentation';
import { showToast } from '../../../components/overlay/Toast';
import { useDialog } from '../../../components/overlay/useDialog';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { PhotoStrip } from '../../../components/ui/PhotoStrip';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

export function HandoverRecords({ booking }) {
  const navigation = useNavigation();
  const { id: bookingId, handovers, openHandoverKinds } = booking;
  if (handovers.length === 0 && openHandoverKinds.length === 0) return null;

  return (
    <Card title="Hand-over record">
      <Text variant="small" tone="quiet">
        Photos from move-in and move-out protect you both. They go with any claim.
      </Text>
      {handovers.map((handover) => (
        <HandoverRecord key={handover.id} booking={booking} handover={handover} />
      ))}
      {openHandoverKinds.map((kind) => (
        <Button
          key={kind}
          label={`Record ${HANDOVER_KIND_LABELS[kind].toLowerCase()}`}
          icon="camera-outline"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Handover', { bookingId, kind })}
        />
      ))}
    </Card>
  );
}

function HandoverRecord({ booking, handover }) {
  const styles = useStyles();
  const dialog = useDialog();
  const confirmation = useConfirmHandover(booking.id);
  const { kind, authorRole, note, photos, createdAt, confirmedAt } = handover;
  const authorName = authorRole === booking.role ? 'you' : `the ${authorRole}`;

  async function confirmRecord() {
    const isConfirmed = await dialog.confirm({
      title: 'Is this record accurate?',
      message: 'Your confirmation is saved with it and can’t be taken back.',
      confirmLabel: 'Yes, confirm',
    });
    if (!isConfirmed) return;
    confirmation.mutate(handover.id, {
      onSuccess: () => showToast('Record confirmed.'),
      onError: ({ message }) => showToast(message, { tone: 'bad' }),
    });
  }

  return (
    <>
      <Divider />
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="label">{HANDOVER_KIND_LABELS[kind]}</Text>
          <Text variant="small" tone="quiet">
            By {authorName} · {formatBookingDate(createdAt, booking)}
          </Text>
        </View>
        {confirmedAt ? (
          <Badge label="Confirmed" tone="good" icon="checkmark" />
        ) : (
          <Badge label="Not confirmed" />
        )}
      </View>
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      {Boolean(note) && <Text>{note}</Text>}
      {handover.canConfirm && (
        <Button
          label="Confirm this record"
          size="small"
          isLoading={confirmation.isPending}
          onPress={confirmRecord}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  titles: { flexShrink: 1 },
}));
