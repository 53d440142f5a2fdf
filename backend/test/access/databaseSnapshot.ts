/** Copies every row of `database`, which nothing else may be writing to. */
export async function takeDatabaseSnapshot({ $client: pool }) {
  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const tableNames = rows.map((row) => row.tablename);

  /** Returns one JSON array of rows per table. */
  async function readTables() {
    const selections = tableNames.map(
      (name) => `(select jsonb_agg(t order by t::text)::text from ${name} t) as ${name}`,
    );
    const result = await pool.query({ name: 'read_tables', text: `select ${selections.join()}` });
    return Object.values(result.rows[0]);
  }

  const savedTables = await readTables();

  async function listChangedTables() {
    const tables = await readTables();
    return tableNames.filter((_, index) => tables[index] !== savedTables[index]);
  }

  /** Foreign keys are checked at the end of a statement, so within one the order does not matter. */
  function runOnEveryTable(buildStatement, values = []) {
    const parts = tableNames.map((name, index) => `s${index} as (${buildStatement(name, index)})`);
    return pool.query(`with ${parts.join()} select`, values);
  }

  /** Returns the names of the tables that had changed. */
  async function restore() {
    const changedTables = await listChangedTables();
    if (changedTables.length === 0) return changedTables;
    await runOnEveryTable((name) => `delete from ${name}`);
    await runOnEveryTable(
      (name, index) =>
        `insert into ${name} overriding system value
         select * from jsonb_populate_recordset(null::${name}, $${index + 1})`,
      savedTables,
    );
    return changedTables;
  }

  return { restore };
}
