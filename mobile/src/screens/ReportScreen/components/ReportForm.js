import { validateText } from '@stowhood/domain/field-rules';
import { OTHER_REPORT_REASON, REPORT_REASONS, REPORT_RULES } from '@stowhood/domain/report-rules';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormTextField } from '../../../components/form/FormTextField';
import { RadioCard } from '../../../components/form/RadioCard';
import { SubmitBar } from '../../../components/form/SubmitBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { useConfirmDiscard } from '../../../hooks/useConfirmDiscard';
import { createStyleHook } from '../../../theme/createStyleHook';

function describeMissingInput(reason, details) {
  if (!reason) return 'Choose a reason.';
  if (reason === OTHER_REPORT_REASON && details === '') return 'Add a few details.';
  return validateText(details, REPORT_RULES.details);
}

export function ReportForm({ title, target, fileReport }) {
  const styles = useStyles();
  const [reason, setReason] = useState(null);
  const { control } = useForm({ mode: 'onTouched', defaultValues: { details: '' } });
  const details = useWatch({ control, name: 'details' }).trim();
  useConfirmDiscard(details !== '');

  return (
    <Screen
      title={title}
      footer={
        <SubmitBar
          label="Send report"
          missing={describeMissingInput(reason, details)}
          error={fileReport.error}
          isLoading={fileReport.isPending}
          onPress={() => fileReport.mutate({ ...target, reason, details })}
        />
      }
    >
      <ScreenIntro
        title="What’s wrong?"
        message="We won’t say who reported it. If someone is in danger, call 911 first."
      />
      <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
        {REPORT_REASONS[target.targetType].map((option) => (
          <RadioCard
            key={option}
            title={option}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="details"
        rule={REPORT_RULES.details}
        placeholder="What happened, and when"
        isOptional={reason !== OTHER_REPORT_REASON}
        multiline
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ reasons: { gap: spacing.sm } }));
