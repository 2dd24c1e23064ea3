/** A case-insensitive Prisma filter. Prisma passes LIKE's wildcards through, so they are escaped. */
export function buildSubstringFilter(text) {
  return { contains: text.replace(/[\\%_]/g, '\\$&'), mode: 'insensitive' };
}
