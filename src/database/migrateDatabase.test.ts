import { InMemorySqlDatabase } from '../../test/fakes/InMemorySqlDatabase';
import type { SqlConnection } from '../platform/SqlDatabase';
import { migrateDatabase, NewerSchemaError } from './migrateDatabase';
import { MIGRATIONS } from './migrations';

const CREATE_BOATS = "CREATE TABLE boats (name TEXT); INSERT INTO boats VALUES ('Tern')";
const ADD_LENGTH = 'ALTER TABLE boats ADD COLUMN length_m REAL';

let connection: SqlConnection;

beforeEach(async () => {
  connection = await new InMemorySqlDatabase().openConnection();
});

async function readDatabase() {
  const [version] = await connection.queryRows<object>('PRAGMA user_version', []);
  return { ...version, boats: await connection.queryRows('SELECT * FROM boats', []) };
}

it('brings a fresh database to the latest version', async () => {
  await migrateDatabase(connection);
  const rows = await connection.queryRows('PRAGMA user_version', []);
  expect(rows).toEqual([{ user_version: MIGRATIONS.length }]);
});

it('applies only the missing migrations and keeps the rows', async () => {
  await migrateDatabase(connection, [CREATE_BOATS]);
  await migrateDatabase(connection, [CREATE_BOATS, ADD_LENGTH]);
  expect(await readDatabase()).toEqual({
    user_version: 2,
    boats: [{ name: 'Tern', length_m: null }],
  });
});

it('rolls a failing migration back to the previous version', async () => {
  const migrations = [CREATE_BOATS, `${ADD_LENGTH}; DELETE FROM boats; DROP TABLE missing`];
  await expect(migrateDatabase(connection, migrations)).rejects.toThrow('no such table');
  expect(await readDatabase()).toEqual({ user_version: 1, boats: [{ name: 'Tern' }] });
});

it('refuses a newer schema and leaves it untouched', async () => {
  await migrateDatabase(connection, [CREATE_BOATS, ADD_LENGTH]);
  const expectedDatabase = await readDatabase();
  await expect(migrateDatabase(connection, [CREATE_BOATS])).rejects.toThrow(NewerSchemaError);
  expect(await readDatabase()).toEqual(expectedDatabase);
});
