import { BOOKING_RULES } from '@stowhood/domain/booking-rules';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { FormTextField } from '../form/FormTextField';
import { SubmitBar } from '../form/SubmitBar';
import { Sheet } from '../overlay/Sheet';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

/** Confirms `action` (from BOOKING_ACTIONS) with an optional reason, which it keeps while closed. */
export function ReasonSheet({ action, effect, error, isLoading, onSubmit, ...sheetProps }) {
  const styles = useStyles();
  const form = useForm({ mode: 'onTouched', defaultValues: { reason: '' } });
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <Sheet
      title={action.title}
      footer={
        <SubmitBar
          label={action.confirmLabel}
          variant="danger"
          error={error}
          isLoading={isLoading}
          onPress={form.handleSubmit(() => onSubmit(reason.trim() || undefined))}
        />
      }
      {...sheetProps}
    >
      <Text tone="quiet">{effect}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        rule={BOOKING_RULES.reason}
        placeholder="The renter will see this"
        isOptional
        multiline
        inputStyle={styles.input}
      />
      <View style={styles.suggestions}>
        {action.reasonSuggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            icon="add"
            isDisabled={reason.includes(suggestion)}
            onPress={() => form.setValue('reason', `${reason} ${suggestion}`.trim())}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  input: { minHeight: 80 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
