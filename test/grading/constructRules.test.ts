import { expect, test } from 'vitest';
import { findViolatedRules } from '../../core/grading/constructRules';

function containsConstruct(pattern, code) {
  const required = [{ patterns: [pattern], message: 'Use it.' }];
  return findViolatedRules({ required, forbidden: [] }, code).length === 0;
}

test.each([
  ['foreach', '<?php FOREACH ($a as $b) {}'],
  ['match (true)', '<?php match( /* any */ TRUE ) {};'],
  ['intdiv', '<?php \\IntDiv(4, 2);'],
  ['$name', '<?php echo "Hi $name";'],
  ['<?=', '<p><?= 1 ?></p>'],
  ['<<<', '<?php echo <<<TEXT\nHi\nTEXT;'],
  ["$_GET['q']", '<?php echo $_GET["q"];'],
])('finds %s in %j', (pattern, code) => {
  expect(containsConstruct(pattern, code)).toBe(true);
});

test.each([
  ['foreach', '<?php // foreach'],
  ['foreach', '<?php echo "{$a}foreach{$b}";'],
  ['foreach', 'foreach<?php'],
  ['==', '<?php $a === $b;'],
  ['sort', '<?php usort($a, $b);'],
  ['max', '<?php const MAX = 3;'],
])('does not find %s in %j', (pattern, code) => {
  expect(containsConstruct(pattern, code)).toBe(false);
});

test('any one pattern breaks a forbidden rule', () => {
  const forbidden = [{ patterns: ['==', '!='], message: 'Compare strictly.' }];
  expect(findViolatedRules({ required: [], forbidden }, '<?php $a != 1;')).toEqual(forbidden);
});
