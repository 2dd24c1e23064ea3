import { parseMoney } from '@stowhood/domain/typed-numbers';
import { TypedNumberField } from './TypedNumberField';

/** A TypedNumberField for dollars. `rule` is in cents, as is `parseMoney(text).value`. */
export function MoneyField(props) {
  return <TypedNumberField parse={parseMoney} prefix="$" inputMode="decimal" {...props} />;
}
