import { MAX_START_DAYS_AHEAD, validateStartDate } from '@stowhood/domain/booking-rules';
import { useController } from 'react-hook-form';
import { Field } from '../../../components/form/Field';
import { usePlatform } from '../../../platform/usePlatform';

export function StartDateField({ control, quote: { earliestStartDate, latestStartDate } }) {
  const { DatePicker } = usePlatform();
  const { field } = useController({ control, name: 'startDate' });
  return (
    <Field
      label="Start date"
      hint={`From today to ${MAX_START_DAYS_AHEAD} days ahead.`}
      error={validateStartDate(field.value, earliestStartDate)}
    >
      <DatePicker
        label="Start date"
        value={field.value}
        minDate={earliestStartDate}
        maxDate={latestStartDate}
        onChange={field.onChange}
      />
    </Field>
  );
}
