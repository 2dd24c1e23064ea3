import { ACCOUNT_RULES } from '@stowhood/domain/account';
import { useState } from 'react';
import { createStyleHook } from '../../theme/createStyleHook';
import { useDialog } from '../overlay/useDialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatPhoneInput } from './formatPhoneInput';
import { TextField } from './TextField';

const COUNTRIES = [
  { code: 'US', name: 'United States', example: '(312) 555-0142' },
  { code: 'CA', name: 'Canada', example: '(416) 555-0142' },
];

/**
 * A TextField for a phone number, formatted as it is typed. `value` and the argument of
 * `onChangeText` are the visible text. Both countries dial +1, so `validatePhoneNumber` and
 * `normalizePhone` accept that text without the country.
 */
export function PhoneNumberInput({ value, onChangeText, ...textFieldProps }) {
  const styles = useStyles();
  const dialog = useDialog();
  const [country, setCountry] = useState(COUNTRIES[0]);

  async function chooseCountry() {
    const options = COUNTRIES.map((option) => ({ value: option, label: `${option.name} (+1)` }));
    setCountry((await dialog.choose({ title: 'Country', options })) ?? country);
  }

  return (
    <TextField
      label={ACCOUNT_RULES.phone.label}
      value={value}
      onChangeText={(text) => onChangeText(formatPhoneInput(text, value, country.code))}
      placeholder={country.example}
      inputMode="tel"
      autoComplete="tel"
      leading={
        <Touchable
          aria-label={`Country: ${country.name}`}
          onPress={chooseCountry}
          style={styles.country}
        >
          <Text variant="label">{country.code} +1</Text>
          <Icon name="chevron-down" tone="quiet" size={14} />
        </Touchable>
      }
      {...textFieldProps}
    />
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  country: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: spacing.xs,
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
  },
}));
