import { CLAIM_RULES } from '@stowhood/domain/claim-rules';
import { validateText } from '@stowhood/domain/field-rules';
import { useForm, useWatch } from 'react-hook-form';
import { useAnswerClaim, useClaim } from '../../api/claims';
import { OpenQuestionNotice } from '../../components/claims/OpenQuestionNotice';
import { FormTextField } from '../../components/form/FormTextField';
import { PhotoUploadGrid } from '../../components/form/PhotoUploadGrid';
import { SubmitBar } from '../../components/form/SubmitBar';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/overlay/Toast';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';

export function ClaimAnswerScreen({ navigation, route }) {
  const { claimId } = route.params;
  const { data: claim } = useClaim(claimId);
  const answerClaim = useAnswerClaim(claimId);
  const uploads = usePhotoUploads({ purpose: 'claim', maxCount: CLAIM_RULES.photoIds.maxCount });
  const { control } = useForm({ mode: 'onTouched', defaultValues: { text: '' } });
  const text = useWatch({ control, name: 'text' }).trim();
  const allowLeaving = useConfirmDiscard(text !== '' || uploads.items.length > 0);
  const textError = text === '' ? 'Write a message.' : validateText(text, CLAIM_RULES.answer);

  function sendAnswer() {
    answerClaim.mutate(
      { text, photoIds: uploads.photoIds },
      {
        onSuccess() {
          showToast('Added to your claim.');
          allowLeaving();
          navigation.goBack();
        },
      },
    );
  }

  return (
    <Screen
      title="Add to your claim"
      footer={
        <SubmitBar
          label="Send"
          missing={textError ?? uploads.missing}
          error={answerClaim.error}
          isLoading={answerClaim.isPending}
          onPress={sendAnswer}
        />
      }
    >
      {claim?.isAwaitingAnswer && <OpenQuestionNotice claim={claim} />}
      <FormTextField control={control} name="text" rule={CLAIM_RULES.answer} multiline />
      <PhotoUploadGrid uploads={uploads} label="Photos" isOptional />
    </Screen>
  );
}
