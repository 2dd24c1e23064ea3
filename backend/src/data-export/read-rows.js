/** A Prisma `select` of the whitespace-separated `fieldNames`. */
export function selectFields(fieldNames) {
  return Object.fromEntries(fieldNames.match(/\w+/g).map((fieldName) => [fieldName, true]));
}

/** Reads only `fieldNames` and `relations`, so that a new column is never exported unseen. */
export function readRows(model, where, fieldNames, relations) {
  return model.findMany({
    where,
    select: { ...selectFields(fieldNames), ...relations },
    orderBy: { id: 'asc' },
  });
}
