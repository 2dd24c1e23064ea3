import { parseFeet } from '@stowhood/domain/typed-numbers';
import { Platform } from 'react-native';
import { TypedNumberField } from './TypedNumberField';

// A decimal pad lacks ' and ". On Android, this is the text keyboard with a row of digits.
const KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
});

/** A TypedNumberField for feet and inches. `rule` is in feet, as is `parseFeet(text).value`. */
export function LengthField(props) {
  return <TypedNumberField parse={parseFeet} suffix="ft" keyboardType={KEYBOARD_TYPE} {...props} />;
}
