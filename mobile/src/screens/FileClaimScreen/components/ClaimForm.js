import { useNavigation } from '@react-navigation/native';
import { buildClaimAmountRule, CLAIM_RULES } from '@stowhood/domain/claim-rules';
import { validateText } from '@stowhood/domain/field-rules';
import { parseMoney, validateParsedNumber } from '@stowhood/domain/typed-numbers';
import { useForm, useWatch } from 'react-hook-form';
import { useFileClaim } from '../../../api/claims';
import { FormTextField } from '../../../components/form/FormTextField';
import { MoneyField } from '../../../components/form/MoneyField';
import { PhotoUploadGrid } from '../../../components/form/PhotoUploadGrid';
import { SubmitBar } from '../../../components/form/SubmitBar';
import { Screen } from '../../../components/layout/Screen';
import { useConfirmDiscard } from '../../../hooks/useConfirmDiscard';
import { usePhotoUploads } from '../../../hooks/usePhotoUploads';
import { CoverageCard } from './CoverageCard';
import { UnpaidRentNotice } from './UnpaidRentNotice';

function describeMissingInput(description, parsedAmount, amountRule) {
  if (description.trim() === '') return 'Describe what happened.';
  if (parsedAmount.value === null) return 'Enter the amount you’re claiming.';
  return (
    validateText(description, CLAIM_RULES.description) ??
    validateParsedNumber(parsedAmount, amountRule)
  );
}

export function ClaimForm({ bookingId, terms }) {
  const navigation = useNavigation();
  const fileClaim = useFileClaim();
  const uploads = usePhotoUploads({ purpose: 'claim', maxCount: CLAIM_RULES.photoIds.maxCount });
  const form = useForm({ mode: 'onTouched', defaultValues: { description: '', amountCents: '' } });
  const { description, amountCents: typedAmount } = useWatch({ control: form.control });
  const parsedAmount = parseMoney(typedAmount);
  const amountRule = buildClaimAmountRule(terms.remainingCents);
  const hasText = description !== '' || typedAmount !== '';
  const allowLeaving = useConfirmDiscard(hasText || uploads.items.length > 0);

  function submitClaim() {
    const claim = {
      bookingId,
      kind: terms.kind,
      description,
      amountCents: parsedAmount.value,
      photoIds: uploads.photoIds,
    };
    fileClaim.mutate(claim, {
      onSuccess({ id }) {
        allowLeaving();
        navigation.replace('ClaimDetail', { claimId: id });
      },
    });
  }

  return (
    <Screen
      title="File a claim"
      footer={
        <SubmitBar
          label="Send claim"
          missing={describeMissingInput(description, parsedAmount, amountRule) ?? uploads.missing}
          error={fileClaim.error}
          isLoading={fileClaim.isPending}
          onPress={submitClaim}
        />
      }
    >
      <CoverageCard terms={terms} />
      {!hasText && <UnpaidRentNotice bookingId={bookingId} onAccept={form.reset} />}
      <FormTextField
        control={form.control}
        name="description"
        rule={CLAIM_RULES.description}
        label="What happened?"
        placeholder="What was damaged or lost, and when you noticed"
        multiline
      />
      <MoneyField
        control={form.control}
        name="amountCents"
        rule={amountRule}
        hint="What it costs to repair or replace."
      />
      <PhotoUploadGrid
        uploads={uploads}
        label="Photos"
        hint="The damage, plus any receipt or estimate. We attach the hand-over record for you."
        isOptional
      />
    </Screen>
  );
}
