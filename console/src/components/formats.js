import { format } from 'date-fns';

export function formatDate(instant) {
  return format(instant, 'MMM d, yyyy');
}

export function formatDateTime(instant) {
  return format(instant, 'MMM d, yyyy, h:mm a');
}

/** "1 claim" or "3 claims". */
export function formatQuantity(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatLabels(values, labels) {
  return values.map((value) => labels[value]).join(', ');
}

/** Turns `{ value: label }` into react-admin's choices. */
export function toChoices(labels) {
  return Object.entries(labels).map(([id, name]) => ({ id, name }));
}

export function toSvgUrl(svg) {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
