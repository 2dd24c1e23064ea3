import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { SelectButton } from '../components/form/SelectButton';
import { Sheet } from '../components/overlay/Sheet';
import { Button } from '../components/ui/Button';
import { useTheme } from '../theme/useTheme';

function parseOptionalDate(text) {
  return text ? parseISO(text) : undefined;
}

/**
 * A 56-point control that shows `value` and opens the system calendar. `value`, `minDate`, `maxDate`
 * and the argument of `onChange` are 'yyyy-MM-dd'. `label` is not drawn: wrap the control in a Field.
 */
export function DatePicker({ label, value, minDate, maxDate, onChange }) {
  const { colors, scheme } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const date = parseOptionalDate(value);
  const pickerProps = {
    value: date ?? parseOptionalDate(minDate) ?? new Date(),
    minimumDate: parseOptionalDate(minDate),
    maximumDate: parseOptionalDate(maxDate),
    onValueChange: (_event, selectedDate) => selectDate(selectedDate),
  };

  function selectDate(selectedDate) {
    onChange(format(selectedDate, 'yyyy-MM-dd'));
  }

  function openPicker() {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetVisible(true);
  }

  function confirmDate() {
    selectDate(pickerProps.value);
    setIsSheetVisible(false);
  }

  return (
    <>
      <SelectButton
        label={label}
        icon="calendar-outline"
        value={date && format(date, 'EEE, MMM d, yyyy')}
        placeholder="Choose a date"
        onPress={openPicker}
      />
      <Sheet
        title={label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        contentStyle={{ alignItems: 'center' }}
        footer={<Button label="Done" onPress={confirmDate} />}
      >
        <DateTimePicker
          {...pickerProps}
          display="inline"
          accentColor={colors.accent}
          themeVariant={scheme}
        />
      </Sheet>
    </>
  );
}
