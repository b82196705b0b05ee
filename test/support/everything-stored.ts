/** Every row of every table as one text, the job queue included and the gazetteer left out. */
export async function everythingStored({ db }) {
  const tables = await db.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker') AND tablename NOT LIKE 'town%'`,
  );
  const selects = tables.map(({ name }) => `SELECT to_json(stored) AS row FROM ${name} stored`);
  return JSON.stringify(await db.query(selects.join(' UNION ALL ')));
}
