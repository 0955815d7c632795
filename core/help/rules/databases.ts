import {
  findBlankQuery,
  findInterpolatedValue,
  findQueryLine,
  suggestSqlKeyword,
  suggestSqlName,
} from '../inspect/sql';
import { findValueOrigin } from '../inspect/variables';
import type { HelpRule } from '../types';

export const DATABASE_RULES: HelpRule[] = [
  {
    message: /no such table: (?:main\.)?(?<name>.+)/,
    inspect: suggestSqlName,
    title: 'There is no table called {name}',
    text: 'Check the spelling, and run `CREATE TABLE` before this query. An in-memory database starts empty on every run.',
    lessonId: 'first-table',
  },
  {
    message: /(?:no such column:|has no column named) "?(?:\w+\.)?(?<name>[^\s"]+)/,
    inspect: suggestSqlName,
    title: 'There is no column called {name}',
    text: 'Compare it with the columns of the table. If `{name}` is meant as a value, pass it through a `?` placeholder.',
    lessonId: 'reading-rows',
  },
  {
    message: /ambiguous column name: (?<name>.+)/,
    inspect: findQueryLine,
    title: 'Two tables have a column called {name}',
    text: 'Say which one you mean by putting its table first, as in `orders.{name}`.',
    lessonId: 'related-tables',
  },
  {
    message: /General error: 1 (?<kind>table|index) (?<name>\S+) already exists/,
    inspect: findQueryLine,
    title: 'The {kind} {name} already exists',
    text: 'Create it only once, or add `IF NOT EXISTS` before its name.',
    lessonId: 'first-table',
  },
  {
    message: /Cannot add a NOT NULL column with default value NULL/,
    title: 'The new column needs a default',
    text: "The rows already in the table need a value for it. Add one, as in `NOT NULL DEFAULT ''`, or leave out `NOT NULL`.",
    lessonId: 'migrations-and-indexes',
  },
  {
    message:
      /^foreach\(\).* false given|function (?:fetch\w*|execute)\(\) on false|\(\$query\) must not be empty/,
    inspect: findBlankQuery,
    title: 'The query is empty',
    text: 'Write the SQL between the quotes.',
    lessonId: 'reading-rows',
  },
  {
    message: /near "(?<name>.+)": syntax error/,
    inspect: findInterpolatedValue,
    title: 'A value has broken the SQL',
    text: 'A variable such as `{variable}` is pasted into the query, so an apostrophe in it ends the text early. Put a `?` there, `prepare()` the query, and pass the value to `execute()`.',
    lessonId: 'adding-rows',
  },
  {
    message: /near "(?<name>.+)": syntax error/,
    inspect: suggestSqlKeyword,
    title: 'The database cannot read this SQL',
    text: 'It stopped at `{name}`. Look there and just before it for a misspelt word, an extra comma, or a value that should be a `?` placeholder.',
    lessonId: 'reading-rows',
  },
  {
    message: /General error: 1 (?:incomplete input|unrecognized token)/,
    title: 'The SQL is not complete',
    text: 'Look for a bracket or a quote that is never closed. Pass values through `?` placeholders, so that an apostrophe cannot break the query.',
    lessonId: 'adding-rows',
  },
  {
    message: /UNIQUE constraint failed: (?<column>.+)/,
    title: 'That value is already in the table',
    text: '`{column}` must be different in every row. Update the existing row, or catch the `PDOException` and tell the visitor.',
    lessonId: 'adding-rows',
  },
  {
    message: /NOT NULL constraint failed: (?<column>.+)/,
    title: 'A required column has no value',
    text: '`{column}` is `NOT NULL`. Name it in the query, and pass a value for it to `execute()`.',
    lessonId: 'adding-rows',
  },
  {
    message: /CHECK constraint failed: (?<check>.+)/,
    title: 'The table refuses this value',
    text: 'Every row must pass the check `{check}`. Validate the value before you save it.',
    lessonId: 'first-table',
  },
  {
    message: /FOREIGN KEY constraint failed/,
    title: 'A row would point at nothing',
    text: 'A foreign key must match a row in the other table. Add the parent row first, and delete it last.',
    lessonId: 'related-tables',
  },
  {
    message: /column index out of range|Invalid parameter number/,
    title: 'The placeholders and values do not match',
    text: 'Give `execute()` one value for each `?`. With named placeholders, spell each key as it is in the SQL.',
    lessonId: 'adding-rows',
  },
  {
    message: /\d+ values for \d+ columns|has \d+ columns but \d+ values/,
    title: 'The columns and values do not match',
    text: 'List the columns after the table name, and give `VALUES` exactly one value for each.',
    lessonId: 'adding-rows',
  },
  {
    message: /misuse of aggregate/,
    title: 'A total cannot be used here',
    text: '`WHERE` looks at single rows. To filter on `COUNT` or `SUM`, use `HAVING` after `GROUP BY`.',
    lessonId: 'reports',
  },
  {
    message: /There is (?:no|already an) active transaction/,
    title: 'The transaction calls are out of step',
    text: 'Follow each `beginTransaction()` with exactly one `commit()` or `rollBack()`.',
    lessonId: 'transactions',
  },
  {
    message: /(?:array offset|read property ".*") on false/,
    inspect: context => findValueOrigin(context, 'fetch', 'fetchObject'),
    title: 'The query found no row',
    text: '`{origin}()` on line {originLine} gave `false` in place of an array or object. Check for `false` before you read a column.',
    lessonId: 'reading-rows',
  },
  {
    message: /(?:object of type|Object of class) PDOStatement|method PDO::(?:fetch\w*|execute)\(/,
    title: 'A step of the query is missing',
    text: '`prepare()` gives a statement. Call `execute()` on that statement, then `fetch()` or `fetchAll()` to get its rows.',
    lessonId: 'reading-rows',
  },
  {
    message: /^Uncaught PDOException: (?:SQLSTATE\[\w+\]:? )?(?<reason>.*)/,
    title: 'The database refused this',
    text: 'It said: `{reason}`. Check the SQL and the values sent with it.',
    lessonId: 'first-table',
  },
];
