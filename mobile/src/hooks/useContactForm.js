import { ACCOUNT_RULES, normalizeEmail } from '@stowhood/domain/account';
import { validateText } from '@stowhood/domain/field-rules';
import { normalizePhone, validatePhoneNumber } from '@stowhood/domain/phone-numbers';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useSmsCountries } from '../api/smsCountries';
import { applyFieldErrors } from '../components/form/applyFieldErrors';

const RULES_BY_CHANNEL = {
  email: {
    validate: (text) => validateText(text, ACCOUNT_RULES.email),
    normalize: normalizeEmail,
    missing: 'Enter your e-mail address to continue.',
  },
  phone: {
    validate: validatePhoneNumber,
    normalize: normalizePhone,
    missing: 'Enter your number with its area code.',
  },
};

/**
 * The state behind a ContactField, for the `channel` 'email' or 'phone'. `missing` is for SubmitBar.
 * `handleSubmit(onValid)` returns a handler that calls `onValid` with the normalized input.
 */
export function useContactForm(channel) {
  const { validate, normalize, missing } = RULES_BY_CHANNEL[channel];
  const countries = useSmsCountries({ enabled: channel === 'phone' });
  const [selectedCountry, setSelectedCountry] = useState();
  const country = selectedCountry ?? countries[0];
  const form = useForm({ mode: 'onTouched', defaultValues: { [channel]: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: channel,
    rules: { validate: (text) => validate(text, country?.code) },
  });

  function selectCountry(nextCountry) {
    setSelectedCountry(nextCountry);
    form.clearErrors();
  }

  return {
    channel,
    field,
    error: field.value ? fieldState.error?.message : undefined,
    missing: validate(field.value, country?.code) && missing,
    countries,
    country,
    selectCountry,
    handleSubmit: (onValid) =>
      form.handleSubmit((values) => onValid(normalize(values[channel], country?.code))),
    showApiError: (error) => applyFieldErrors(form, error),
  };
}
