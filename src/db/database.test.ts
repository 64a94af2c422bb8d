import * as z from 'zod';

import { MemorySqlite } from '@test/fakes/MemorySqlite';

import { applyMigrations } from './applyMigrations';
import { type Database, openDatabase } from './database';
import { readValue, writeValue } from './keyValueRepository';
import migrations from './migrations/statements.json';

let sqlite: MemorySqlite;
let database: Database;

function readSample() {
  return database.read((executor) => readValue(executor, 'sample', z.string()));
}

function applyNextMigration(statements: string[]) {
  return database.transaction((executor) => applyMigrations(executor, [...migrations, statements]));
}

beforeEach(async () => {
  sqlite = new MemorySqlite();
  database = await openDatabase(sqlite);
  await database.transaction((executor) => writeValue(executor, 'sample', 'stored'));
});

test('keeps rows when the database is opened again', async () => {
  database = await openDatabase(sqlite);

  expect(await readSample()).toBe('stored');
});

test('a concurrent read does not see a transaction that rolls back', async () => {
  const transaction = database.transaction(async (executor) => {
    await writeValue(executor, 'sample', 'uncommitted');
    throw new Error('rollback');
  });
  const sample = readSample();

  await expect(transaction).rejects.toThrow('rollback');
  expect(await sample).toBe('stored');
});

test('applies only the migrations that the database lacks', async () => {
  await applyNextMigration([`UPDATE key_values SET json = '"migrated"'`]);

  expect(await readSample()).toBe('migrated');
});

test('a failed migration changes neither the rows nor the version', async () => {
  await expect(applyNextMigration(['DROP TABLE key_values', 'INVALID SQL'])).rejects.toThrow();

  expect(await readSample()).toBe('stored');
  expect(sqlite.nativeDatabase.pragma('user_version', { simple: true })).toBe(migrations.length);
});

test('refuses the database of a newer release', async () => {
  sqlite.nativeDatabase.pragma('user_version = 999');

  await expect(openDatabase(sqlite)).rejects.toThrow('user_version 999');
});

test('reads a corrupt value as missing', async () => {
  sqlite.nativeDatabase.exec(`UPDATE key_values SET json = '{"truncated'`);

  expect(await readSample()).toBeNull();
});
