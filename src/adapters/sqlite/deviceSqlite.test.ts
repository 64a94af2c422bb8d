import { deviceSqlite } from './deviceSqlite';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement }),
}));

test('returns the rows and finalizes the statement', async () => {
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [[7]] });
  mockStatement.finalizeAsync.mockResolvedValue(undefined);
  const connection = await deviceSqlite.openConnection();

  expect(await connection.execute('SELECT ?', [7])).toEqual([[7]]);
  expect(mockStatement.finalizeAsync).toHaveBeenCalled();
});

test('reports the error of the statement, not that of its finalization', async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('UNIQUE constraint failed'));
  mockStatement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));
  const connection = await deviceSqlite.openConnection();

  await expect(connection.execute('INSERT', [])).rejects.toThrow('UNIQUE constraint failed');
});
