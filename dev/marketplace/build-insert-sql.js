/**
 * An INSERT of `rowCount` rows for every `step`th listing number that satisfies `where`. `columns` maps
 * names to SQL expressions; the other columns copy the row `templateId`, or take their defaults.
 */
export async function buildInsertSql(prisma, tableName, definition) {
  const { columns, templateId, listingCount } = definition;
  const { step = 1, rowCount = 1, join = '', where = 'true' } = definition;
  const tableColumns = await listColumns(prisma, tableName);
  const insertedColumns = tableColumns.filter(({ name }) => templateId || name in columns);
  const values = insertedColumns.map(({ name, type }) =>
    name in columns ? `(${columns[name]})::${type}` : `template."${name}"`,
  );
  const template = `(SELECT * FROM "${tableName}" WHERE id = '${templateId}' LIMIT 1) AS template,`;

  return `
    INSERT INTO "${tableName}" (${insertedColumns.map(({ name }) => `"${name}"`)})
    SELECT ${values}
    FROM ${templateId ? template : ''} (
      SELECT n, generate_series(0, ${rowCount - 1}) AS k
      FROM generate_series(0::bigint, ${listingCount - 1}, ${step}) AS n
      WHERE ${where}
    ) AS numbers ${join}`;
}

function listColumns(prisma, tableName) {
  return prisma.$queryRaw`
    SELECT column_name::text AS name, quote_ident(udt_name) AS type FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name = ${tableName} AND is_generated = 'NEVER'`;
}
