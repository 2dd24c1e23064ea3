import { ACCOUNT_RULES } from '@stowhood/domain/account';
import { createStyleHook } from '../../theme/createStyleHook';
import { useDialog } from '../overlay/useDialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatPhoneInput } from './formatPhoneInput';
import { TextField } from './TextField';

/**
 * A TextField for a phone number, formatted for `country` as it is typed. `value` and the argument
 * of `onChangeText` are the visible text. `country` is one of `countries`, or undefined.
 */
export function PhoneNumberInput({
  value,
  countries,
  country,
  onChangeText,
  onCountryChange,
  ...textFieldProps
}) {
  return (
    <TextField
      label={ACCOUNT_RULES.phone.label}
      value={value}
      onChangeText={(text) => onChangeText(formatPhoneInput(text, value, country?.code))}
      placeholder={country?.exampleNumber}
      inputMode="tel"
      autoComplete="tel"
      leading={
        country && (
          <CountryPicker countries={countries} country={country} onChange={onCountryChange} />
        )
      }
      {...textFieldProps}
    />
  );
}

function CountryPicker({ countries, country, onChange }) {
  const styles = useStyles();
  const dialog = useDialog();
  const prefix = (
    <Text variant="label">
      {country.code} +{country.callingCode}
    </Text>
  );
  if (countries.length === 1) return prefix;

  async function chooseCountry() {
    const options = countries.map((option) => ({
      value: option,
      label: `${option.name} (+${option.callingCode})`,
    }));
    onChange(
      (await dialog.choose({ title: 'Country', options, selectedValue: country })) ?? country,
    );
  }

  return (
    <Touchable
      aria-label={`Country: ${country.name}`}
      onPress={chooseCountry}
      style={styles.country}
    >
      {prefix}
      <Icon name="chevron-down" tone="quiet" size={14} />
    </Touchable>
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
