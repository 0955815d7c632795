<?php
require __DIR__ . '/helpers.php';
const GREETINGS = [
    'en' => 'Welcome',
    'sw' => 'Karibu',
    'cy' => 'Croeso',
];
$sent = readText($_POST, 'lang');

// Store a choice, or print a greeting.

?>
<form method="post">
  <button name="lang" value="en">
    English</button>
  <button name="lang" value="sw">
    Kiswahili</button>
  <button name="lang" value="cy">
    Cymraeg</button>
</form>
