import { EmailInput } from './EmailInput';
import { PhoneNumberInput } from './PhoneNumberInput';

/** The e-mail or phone field of `contactForm`, which comes from `useContactForm`. */
export function ContactField({ contactForm, onSubmit }) {
  const { channel, field, error, countries, country, selectCountry } = contactForm;
  const inputProps = {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error,
    autoFocus: true,
    enterKeyHint: 'send',
    onSubmitEditing: onSubmit,
  };

  if (channel === 'email') return <EmailInput {...inputProps} />;
  return (
    <PhoneNumberInput
      {...inputProps}
      countries={countries}
      country={country}
      onCountryChange={selectCountry}
    />
  );
}
