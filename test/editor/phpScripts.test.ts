import { describe, expect, test } from 'vitest';
import { PREVIEW_ROW_COUNT, readDatabaseTables } from '../../core/editor/databaseTables';
import { STARTERS } from '../../core/editor/starters';
import { runner } from '../support/phpRunner';

describe('starters', () => {
  test.each([
    ['script', 'Hello, world!\n'],
    ['database', 'Tea: 220p\nCoffee: 280p\n'],
    ['api', expect.stringMatching(/^Pride and Prejudice\n(.+\n){4}$/)],
  ])('runs the %s starter without a warning', async (starterId, stdout) => {
    expect(await runner.run(STARTERS[starterId].code)).toMatchObject({ stdout, stderr: '' });
  });

  test('escapes the name that is posted to the form starter', async () => {
    const request = { method: 'POST', path: '/', form: [['name', ' <b>Ana ']] };
    const { response } = await runner.request(STARTERS.form.code, request);
    expect(response.body).toContain('Hello, &lt;b&gt;Ana!');
  });
});

describe('readDatabaseTables', () => {
  const readTables = sql => readDatabaseTables(runner, { fileName: 'shop.sqlite', sql });

  test("reads columns and exact values, leaving out SQLite's own tables", async () => {
    const tables = await readTables(`
      CREATE TABLE "order ""lines""" (id INTEGER PRIMARY KEY AUTOINCREMENT, note TEXT);
      INSERT INTO "order ""lines""" VALUES (1, 'café'), (9007199254740993, NULL);`);
    expect(tables).toEqual([
      {
        name: 'order "lines"',
        columns: [
          { name: 'id', type: 'INTEGER' },
          { name: 'note', type: 'TEXT' },
        ],
        rows: [
          ['1', 'café'],
          ['9007199254740993', null],
        ],
        rowCount: 2,
      },
    ]);
  });

  test('previews the first rows of a long table and counts them all', async () => {
    const [table] = await readTables(`CREATE TABLE seats AS
      WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 5000) SELECT i FROM n;`);
    expect([table.rows.length, table.rowCount]).toEqual([PREVIEW_ROW_COUNT, 5000]);
  });
});
