import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { applyMigrations } from '../../server/postgres/applyMigrations';
import { PostgresReportStore } from '../../server/postgres/PostgresReportStore';
import { assertTotalsEqualReports, createPostgresStore, createTestApi } from './support/api';
import { createTestDatabase, runSql } from './support/database';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

const SELECT_SCHEMA_DEFINITIONS = `
  SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) AS definition
  FROM information_schema.columns WHERE table_schema = 'public'
  UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
  UNION SELECT pg_get_constraintdef(oid) FROM pg_constraint WHERE connamespace = 'public'::regnamespace
  UNION SELECT pg_get_functiondef(oid) FROM pg_proc WHERE pronamespace = 'public'::regnamespace
  UNION SELECT pg_get_triggerdef(oid) FROM pg_trigger
  ORDER BY definition`;

async function openFixture(context, fileName) {
  const database = await createTestDatabase(context);
  await runSql(database.url, readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'));
  await applyMigrations(database.url);
  const store = new PostgresReportStore(database.url);
  database.beforeDrop(() => store.close());
  return { database, api: await createTestApi(context, { store }) };
}

for (const fileName of readdirSync(FIXTURE_DIRECTORY)) {
  test(`${fileName} keeps its reports`, async (context) => {
    const { api } = await openFixture(context, fileName);
    assert.deepEqual(await api.getCells('bbox=-90,-180,90,180'), [
      { cellId: '-3387_12555', count: 1, genera: ['Haemaphysalis'] },
      { cellId: '4799_525', count: 2, genera: ['Ixodes'] },
    ]);
  });

  test(`${fileName} keeps its totals through a new report and an expiry`, async (context) => {
    const { api, database } = await openFixture(context, fileName);
    await api.postReport({ genus: 'Dermacentor' });
    await api.store.deleteReportsBefore('2027-06-11');
    assert.deepEqual(await api.getCells(), [
      { cellId: '4799_525', count: 2, genera: ['Ixodes', 'Dermacentor'] },
    ]);
    await assertTotalsEqualReports(database.url);
  });

  test(`${fileName} migrates to the schema of a new database`, async (context) => {
    const migrated = await openFixture(context, fileName);
    const created = await createPostgresStore(context);
    assert.deepEqual(
      await runSql(migrated.database.url, SELECT_SCHEMA_DEFINITIONS),
      await runSql(created.database.url, SELECT_SCHEMA_DEFINITIONS),
    );
  });
}
