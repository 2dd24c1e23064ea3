/** The integers from `first` to `last`, inclusive. */
export function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}
