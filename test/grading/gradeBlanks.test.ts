import { expect, test } from 'vitest';
import { gradeBlanks } from '../../core/grading/gradeBlanks';

function isAccepted(code, accepted, answer) {
  return gradeBlanks({ starterCode: `<?php ${code}`, acceptedAnswers: [[accepted]] }, [answer])[0];
}

test.each([
  ['surrounding spaces', '___ 1;', 'echo', ' echo\u00a0'],
  ['spaces between tokens', 'echo ___;', '$a + 1', '$a+1'],
  ['spaces in a cast', 'echo ___ $a;', '(int)', '( int )'],
  ['a capitalized keyword', '___ 1;', 'echo', 'Echo'],
  ['a capitalized function', 'echo ___($a);', 'trim', 'Trim'],
  ['a capitalized method', '$db->___($sql);', 'prepare', 'Prepare'],
  ['a lower-case class', 'echo ___::FETCH_ASSOC;', 'PDO', 'pdo'],
  ['a lower-case class in a catch', 'try {} catch (___ $e) {}', 'Exception', 'exception'],
  ['a lower-case magic constant', 'echo ___;', '__DIR__', '__dir__'],
  ['upper-case true', '$a = ___;', 'true', 'TRUE'],
  ['curly single quotes', 'echo $a[___];', "'name'", '‘name’'],
  ['curly double quotes', 'echo $a[___];', "'name'", '“name”'],
  ['an escaped quote', 'echo ___;', '"it\'s"', "'it\\'s'"],
  ['a long dash for a decrement', '$i___;', '--', '—'],
  ['a long dash in an arrow', 'echo $a___b;', '->', '–>'],
  ['an ellipsis for a spread', 'max(___$a);', '...', '…'],
  ['a decomposed accent', 'echo ___;', "'café'", "'cafe\u0301'"],
  ['a curly quote that the answer has', 'echo "___";', 'it’s', 'it’s'],
  ['a lower-case SQL keyword', "query('SELECT * FROM t ___ id');", 'ORDER BY', 'order  by'],
  ['SQL in a heredoc', '$q = <<<SQL\n  SELECT a ___ t\n  SQL;', 'FROM', 'from'],
  ['SQL joined from two strings', "query('SELECT * FROM t '\n. '___ id');", 'ORDER BY', 'order by'],
])('accepts %s', (_title, code, accepted, answer) => {
  expect(isAccepted(code, accepted, answer)).toBe(true);
});

test.each([
  ['an empty answer', '___ 1;', 'echo', ''],
  ['a variable in another case', 'echo ___;', '$name', '$Name'],
  ['a constant in another case', 'echo ___;', 'PHP_EOL', 'php_eol'],
  ['a property in another case', 'echo $a->___;', 'name', 'Name'],
  ['a string in another case', 'echo ___;', "'tea'", "'Tea'"],
  ['a keyword inside a string in another case', 'echo "___";', 'echo', 'ECHO'],
  ['other spaces inside a string', 'echo ___;', "'a b'", "'ab'"],
  ['single quotes around an escape', 'echo ___;', '"\\n"', "'\\n'"],
  ['single quotes around a variable', 'echo ___;', '"$a"', "'$a'"],
  ['a split operator', 'echo $a ___ $b;', '===', '= = ='],
  ['an SQL value in another case', 'query("SELECT 1 WHERE a = ___");', "'tea'", "'Tea'"],
  ['an SQL placeholder in another case', "query('SELECT 1 WHERE a = ___');", ':id', ':ID'],
])('rejects %s', (_title, code, accepted, answer) => {
  expect(isAccepted(code, accepted, answer)).toBe(false);
});

test('grades each blank on its own', () => {
  const question = {
    starterCode: '<?php ___ "a" ___ "b";',
    acceptedAnswers: [['echo', 'print'], ['.']],
  };
  expect(gradeBlanks(question, ['print', '"'])).toEqual([true, false]);
});
