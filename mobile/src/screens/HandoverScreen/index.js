import { HANDOVER_KIND_LABELS, HANDOVER_RULES } from '@stowhood/domain/booking-rules';
import { useForm, useWatch } from 'react-hook-form';
import { useCreateHandover } from '../../api/bookings';
import { FormTextField } from '../../components/form/FormTextField';
import { PhotoUploadGrid } from '../../components/form/PhotoUploadGrid';
import { SubmitBar } from '../../components/form/SubmitBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { showToast } from '../../components/overlay/Toast';
import { Notice } from '../../components/ui/Notice';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';

const GUIDANCE_BY_KIND = {
  move_in: 'Photograph the items, the space and any marks that are already there.',
  move_out: 'Photograph the items as they leave, and the empty space.',
};

export function HandoverScreen({ navigation, route }) {
  const { bookingId, kind } = route.params;
  const createHandover = useCreateHandover(bookingId);
  const uploads = usePhotoUploads({
    purpose: 'handover',
    maxCount: HANDOVER_RULES.photoIds.maxCount,
  });
  const form = useForm({ mode: 'onTouched', defaultValues: { note: '' } });
  const note = useWatch({ control: form.control, name: 'note' }).trim();
  const hasContent = note !== '' || uploads.items.length > 0;
  const allowLeaving = useConfirmDiscard(hasContent);

  const saveRecord = form.handleSubmit(() => {
    createHandover.mutate(
      { kind, note, photoIds: uploads.photoIds },
      {
        onSuccess() {
          showToast('Record saved.');
          allowLeaving();
          navigation.goBack();
        },
      },
    );
  });

  return (
    <Screen
      title={`${HANDOVER_KIND_LABELS[kind]} record`}
      footer={
        <SubmitBar
          label="Save record"
          missing={hasContent ? uploads.missing : 'Add a photo or a note.'}
          error={createHandover.error}
          isLoading={createHandover.isPending}
          onPress={saveRecord}
        />
      }
    >
      <ScreenIntro title="How does it look?" message={GUIDANCE_BY_KIND[kind]} />
      <PhotoUploadGrid uploads={uploads} label="Photos" />
      <FormTextField
        control={form.control}
        name="note"
        rule={HANDOVER_RULES.note}
        placeholder="What’s there, its condition, keys handed over"
        multiline
      />
      <Notice
        icon="lock-closed"
        message="A saved record can’t be edited. Only the two of you and Stowhood support can see it."
      />
    </Screen>
  );
}
