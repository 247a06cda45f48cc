import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabases } from '@/platform/databases.node';
import { migrate } from './migrate';

const first = [
  'CREATE TABLE parents (id INTEGER PRIMARY KEY)',
  'CREATE TABLE children (parent INTEGER REFERENCES parents ON DELETE CASCADE)',
  'INSERT INTO parents VALUES (1)',
  'INSERT INTO children VALUES (1)',
];
const rebuild = [
  'CREATE TABLE rebuilt (id INTEGER PRIMARY KEY, name TEXT)',
  `INSERT INTO rebuilt SELECT id, 'kept' FROM parents`,
  'DROP TABLE parents',
  'ALTER TABLE rebuilt RENAME TO parents',
];

async function openAtFirstVersion() {
  const folder = mkdtempSync(join(tmpdir(), 'hvac-'));
  const sql = await createDatabases(folder).open('test');
  onTestFinished(async () => {
    await sql.close();
    rmSync(folder, { recursive: true });
  });
  await migrate(sql, [first]);
  return { sql, bytes: () => readFileSync(join(folder, 'test.sqlite')) };
}

test('runs only the missing migrations, and rebuilding a table keeps its children', async () => {
  const { sql } = await openAtFirstVersion();
  await migrate(sql, [first, rebuild]);
  await migrate(sql, [first, rebuild]);
  expect(await sql.execute('SELECT name FROM children JOIN parents ON parent = id', [])).toEqual([
    { name: 'kept' },
  ]);
  await expect(sql.execute('INSERT INTO children VALUES (9)', [])).rejects.toThrow(/FOREIGN KEY/);
});

test.each([
  ['a statement fails', ['NOT SQL'], /syntax/],
  ['it leaves an orphan', ['DELETE FROM parents'], /foreign key/],
])('nothing changes when a later migration is bad: %s', async (_case, bad, error) => {
  const { sql, bytes } = await openAtFirstVersion();
  const before = bytes();
  await expect(migrate(sql, [first, rebuild, bad])).rejects.toThrow(error);
  expect(bytes()).toEqual(before);
});

test('a newer database is refused untouched', async () => {
  const { sql, bytes } = await openAtFirstVersion();
  await migrate(sql, [first, rebuild]);
  const before = bytes();
  await expect(migrate(sql, [first])).rejects.toThrow(/newer version/);
  expect(bytes()).toEqual(before);
});
