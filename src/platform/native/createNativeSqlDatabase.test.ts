import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createNativeSqlDatabase } from './createNativeSqlDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

function createHarness() {
  let openHandleCount = 0;
  const nativeDatabase = {
    runAsync: jest.fn(async () => ({ changes: 1 })),
    getAllAsync: jest.fn(async () => [{ name: 'Reef' }]),
    closeAsync: async () => void (openHandleCount -= 1),
  };
  jest.mocked(openDatabaseAsync).mockImplementation(async () => {
    openHandleCount += 1;
    return nativeDatabase as never;
  });
  jest.mocked(deleteDatabaseAsync).mockImplementation(async () => {
    if (openHandleCount > 0) throw new Error('Unable to delete an open database');
  });
  return { sqlDatabase: createNativeSqlDatabase(), nativeDatabase };
}

beforeEach(() => jest.clearAllMocks());

it('gives concurrent callers the same connection', async () => {
  const { sqlDatabase } = createHarness();

  const [first, second] = await Promise.all([
    sqlDatabase.openConnection(),
    sqlDatabase.openConnection(),
  ]);

  expect(second).toBe(first);
});

it('opens the file again after a failed attempt', async () => {
  const { sqlDatabase } = createHarness();
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('Disk full'));
  await expect(sqlDatabase.openConnection()).rejects.toThrow('Disk full');

  await expect(sqlDatabase.openConnection()).resolves.toBeDefined();
});

it('binds the parameters of a statement', async () => {
  const { sqlDatabase, nativeDatabase } = createHarness();
  const connection = await sqlDatabase.openConnection();

  await connection.executeStatement('DELETE FROM pins WHERE id = ?', ['a']);

  expect(nativeDatabase.runAsync).toHaveBeenCalledWith('DELETE FROM pins WHERE id = ?', ['a']);
});

it('returns the rows of a query', async () => {
  const connection = await createHarness().sqlDatabase.openConnection();

  expect(await connection.queryRows('SELECT name FROM pins', [])).toEqual([{ name: 'Reef' }]);
});

it('closes a connection that is still opening before it deletes the file', async () => {
  const { sqlDatabase } = createHarness();
  void sqlDatabase.openConnection();

  await sqlDatabase.deleteDatabase();

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('telltale.db');
});

it('opens a new connection after deleteDatabase', async () => {
  const { sqlDatabase } = createHarness();
  const deletedConnection = await sqlDatabase.openConnection();

  await sqlDatabase.deleteDatabase();

  expect(await sqlDatabase.openConnection()).not.toBe(deletedConnection);
});
