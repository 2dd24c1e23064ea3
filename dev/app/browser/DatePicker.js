import { createFieldBoxStyle } from '@stowhood/mobile/src/components/form/createFieldBoxStyle';
import { useTheme } from '@stowhood/mobile/src/theme/useTheme';
import { View } from 'react-native';

export function DatePicker({ label, value, minDate, maxDate, onChange }) {
  const theme = useTheme();
  return (
    <View style={createFieldBoxStyle(theme)}>
      <input
        type="date"
        required
        aria-label={label}
        value={value ?? ''}
        min={minDate}
        max={maxDate}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          flex: 1,
          alignSelf: 'stretch',
          minWidth: 0,
          border: 0,
          background: 'none',
          color: theme.colors.text,
          colorScheme: theme.scheme,
          fontFamily: theme.fonts.regular,
          fontSize: theme.text.body.fontSize,
        }}
      />
    </View>
  );
}
