import { parseFeet } from '@stowhood/domain/typed-numbers';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { TypedNumberField } from './TypedNumberField';

// A decimal pad lacks ' and ". On Android, this is the text keyboard with a row of digits.
const KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
});

/** A TypedNumberField for feet and inches. `rule` is in feet, as is `parseFeet(text).value`. */
export function LengthField({ suffix = 'ft', ...props }) {
  const text = useWatch({ control: props.control, name: props.name }) ?? '';
  const hasTypedUnit = /[^\d\s.,]/.test(text);
  return (
    <TypedNumberField
      parse={parseFeet}
      suffix={hasTypedUnit ? undefined : suffix}
      keyboardType={KEYBOARD_TYPE}
      {...props}
    />
  );
}
