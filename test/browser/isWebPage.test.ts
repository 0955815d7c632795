import { expect, test } from 'vitest';
import { isWebPage } from '../../core/browser/isWebPage';

test.each([
  '<h1><?= 2 + 3 ?></h1>',
  '<?php echo "Hello<br>";',
  '<?php echo "<p>Hello, $name</p>";',
  '<?php echo "Hello, {$_GET[\'name\']}";',
  '<?php session_start();',
  '<?php \\Header("Location: /");',
  '<?php echo $_SERVER["REQUEST_METHOD"];',
  '<?php $body = file_get_contents("php://input");',
  '<?php echo <<<HTML\n<h1>Hello</h1>\nHTML;',
])('treats %j as a web page', code => {
  expect(isWebPage(code)).toBe(true);
});

test.each([
  '',
  '<?php echo 2 + 3;',
  '<?php // Reads $_GET and calls header()',
  "<?php echo '$_POST holds form fields';",
  '<?php echo htmlspecialchars("<p>Hello</p>");',
  '<?php $report->header("Sales");',
  '<?php echo $_SERVER["argc"];',
  '<?php echo "<p>", fgets(STDIN), "</p>";',
  '<?php echo file_get_contents("https://api.trunkline.test/books");',
])('treats %j as a script', code => {
  expect(isWebPage(code)).toBe(false);
});
