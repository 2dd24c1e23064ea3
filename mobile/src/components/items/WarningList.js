import { Notice } from '../ui/Notice';

/** A Notice for each of `warnings` from domain/item-rules. `action` holds Button props. */
export function WarningList({ warnings, action }) {
  return warnings.map(({ code, title, message }) => (
    <Notice key={code} tone="caution" title={title} message={message} action={action} />
  ));
}
