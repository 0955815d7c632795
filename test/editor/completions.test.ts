import { describe, expect, test } from 'vitest';
import { getCompletions } from '../../core/editor/completions';

/** `|` marks the caret. */
function getTexts(source, context = 'code') {
  return getCompletions(source.replace('|', ''), source.indexOf('|'), context).map(
    ({ text }) => text,
  );
}

describe('getCompletions', () => {
  test.each([
    ['a keyword', '<?php fore|', 'foreach'],
    ['a built-in function', '<?php strl|', 'strlen'],
    ['a constant typed in lower case', '<?php php_e|', 'PHP_EOL'],
    ['a superglobal', '<?php $_po|', '$_POST'],
    ['a variable with an accent', '<?php $café = 1; echo $caf|', '$café'],
    ['a variable declared further down', '<?php echo $to|; $total = 1;', '$total'],
    ["the script's function before PHP's", '<?php function count_seats() {} cou|', 'count_seats'],
    ["the script's class", '<?php class Basket {} new Ba|', 'Basket'],
    ['a property after an arrow', '<?php class A { private ?int $size; } $a->|', 'size'],
    ['a PDO method after an arrow', '<?php $db->pre|', 'prepare'],
    ['an enum case after two colons', '<?php enum Size { case Large; } Size::L|', 'Large'],
  ])('ranks first %s', (_, source, expected) => {
    expect(getTexts(source)[0]).toBe(expected);
  });

  test('lists each variable once, the most recently used first', () => {
    expect(getTexts('<?php $a = 1; $b = 2; $c = $a; echo $|').slice(0, 4)).toEqual([
      '$a',
      '$c',
      '$b',
      '$_GET',
    ]);
  });

  test('does not offer a word that is already complete', () => {
    expect(getTexts('<?php $total = 1; echo $total|')).toEqual([]);
  });

  test('offers variables inside a string', () => {
    expect(getTexts('<?php $name = 1; echo "Hi $n|";', 'string')).toEqual(['$name']);
  });

  test.each([
    ['a word in a string', '<?php echo "str|";', 'string'],
    ['a comment', '<?php // str|', 'text'],
    ['the opening tag', '<?ph|', 'code'],
    ['a space', '<?php echo |', 'code'],
    ['a number', '<?php echo 12|', 'code'],
  ])('offers nothing after %s', (_, source, context) => {
    expect(getTexts(source, context)).toEqual([]);
  });
});
