import { describe, expect, test } from 'vitest';
import { getHelp } from '../support/helpFixtures';

describe('names from setupCode', () => {
  const setupCode = 'const POSTAGE = 4; $firstName = "Ana"; $locker = 12;';

  test.each([
    ['echo $firstname;', 'Did you mean `$firstName`?'],
    ['echo locker;', 'Write `$locker`'],
    ['echo $POSTAGE;', 'Write `POSTAGE`'],
    ['echo POSTGE;', 'Did you mean `POSTAGE`?'],
    ['function getLocker() { return $locker; } getLocker();', 'its own scope'],
  ])('explains %j', async (code, expectedText) => {
    const help = await getHelp(`<?php\n${code}`, { setupCode });
    expect(help).toMatchObject({ line: 2, text: expect.stringContaining(expectedText) });
  });
});

describe('diagnostics raised by testCode', () => {
  test.each([
    [
      'function weigh($grams) {}',
      'weigh(1, unit: "g");',
      null,
      'The task needs a parameter called $unit',
    ],
    [
      '$queue = array_filter([0, 1]);',
      'echo $queue[0];',
      2,
      'Your result has no item at position 0',
    ],
    ['$book = [];', 'echo $book["id"];', null, 'Your result has no key "id"'],
    ['$book = null;', 'echo $book->year;', null, 'Your result is not what the task describes'],
    ['class Between {}', 'new Between()(15);', 2, 'This object cannot be called like a function'],
  ])('explains %j tested by %j', async (code, testCode, line, title) => {
    expect(await getHelp(`<?php\n${code}`, { testCode })).toMatchObject({ line, title });
  });

  test('asks for a column that the test reads through a workspace file', async () => {
    const help = await getHelp('<?php\nrequire "db.php";', {
      workspace: {
        files: {
          'db.php': '<?php function runQuery($sql) { new PDO("sqlite::memory:")->query($sql); }',
        },
      },
      testCode: 'runQuery("SELECT tracking");',
    });
    expect(help).toMatchObject({
      line: null,
      title: 'The database has no column called tracking yet',
    });
  });
});
