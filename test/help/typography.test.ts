import { describe, expect, test } from 'vitest';
import { repairTypography } from '../../core/help/typography';

describe('repairTypography', () => {
  test.each([
    ['echo “Hello”;', 'echo "Hello";'],
    ['echo ‘Hello’;', "echo 'Hello';"],
    ['echo „Hallo“;', 'echo "Hallo";'],
    ['echo «Salut»;', 'echo "Salut";'],
    ['echo "Hello”;', 'echo "Hello";'],
    ['echo “Hello";', 'echo "Hello";'],
    ['echo "Hello”;\necho "Bye";', 'echo "Hello";\necho "Bye";'],
    ['echo “Hi “ . $name . “!”;', 'echo "Hi " . $name . "!";'],
    ['implode(“, “, $list);', 'implode(", ", $list);'],
    ["echo “It's open”; echo ‘now’;", `echo "It's open"; echo 'now';`],
    ['echo ‘It’s the dogs’ bowl’;', "echo 'It’s the dogs’ bowl';"],
    ["echo ‘It's open’;", "echo 'It\\'s open';"],
    ['echo ‘It\\’s open’;', "echo 'It\\'s open';"],
    ['echo “She said “hi”, then left”;', 'echo "She said “hi”, then left";'],
    ['echo “<a href="/shop">”;', 'echo "<a href=\\"/shop\\">";'],
    ['echo “See http://a.test — #1”;', 'echo "See http://a.test — #1";'],
    ['$sql = “SELECT *\nFROM guests”;', '$sql = "SELECT *\nFROM guests";'],
    ['echo "Hi {$user[‘name’]}";', `echo "Hi {$user['name']}";`],
    ['echo “Hi {$user[‘name’]}”;', `echo "Hi {$user['name']}";`],
    ['echo “Hi {$user[“name”]}”;', 'echo "Hi {$user["name"]}";'],
    ['echo “Hello”;\r\necho “Bye”;\r\n', 'echo "Hello";\r\necho "Bye";\r\n'],
    ['$i—;', '$i--;'],
    ['for (; $i > 0; $i–) {}', 'for (; $i > 0; $i--) {}'],
    ['echo 1; —$i;', 'echo 1; --$i;'],
    ['echo $a – $b;', 'echo $a - $b;'],
    ['echo $a—$b;', 'echo $a-$b;'],
    ['$a = −5;', '$a = -5;'],
    ['$user–>name;', '$user->name;'],
    ['\u00a0\u00a0echo\u00a0$a;', '  echo $a;'],
    ['echo $to\u200btal;', 'echo $total;'],
    ['echo max(…$list)；', 'echo max(...$list);'],
  ])('repairs %j', (code, expected) => {
    expect(repairTypography(`<?php\n${code}`)).toBe(`<?php\n${expected}`);
  });

  test('repairs a no-break space after the opening tag', () => {
    expect(repairTypography('<?php\u00a0echo\u00a0“Hi”;')).toBe('<?php echo "Hi";');
  });

  test.each([
    '<?php echo "She said “hi” — it’s\u00a0fine";',
    `<?php echo str_replace(['“', '”', "’"], '"', $text);`,
    '<?php echo "A 5”;\nscreen";',
    '<?php // “quoted” — it’s a comment',
    '<?php echo <<<TEXT\n“Hi” — $name’s\nTEXT;',
    '<?php $café = 1;',
    '<p>“Hi” — it’s\u00a0HTML</p><?= 1 ?> “again”',
    "<?php echo 'It’s not closed;",
    '<?php echo "Not closed;\necho " — the “best” tea";',
  ])('leaves %j unchanged', code => {
    expect(repairTypography(code)).toBe(code);
  });
});
