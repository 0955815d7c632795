<?php
require __DIR__ . '/helpers.php';
const GREETINGS = [
    'en' => 'Welcome',
    'sw' => 'Karibu',
    'cy' => 'Croeso',
];
$sent = readText($_POST, 'lang');

if (isPost()) {
    if (isset(GREETINGS[$sent])) {
        setcookie('lang', $sent, [
            'path' => '/',
            'secure' => true,
            'httponly' => true,
            'samesite' => 'Lax',
        ]);
    }
    redirectTo('/');
}
$language = readText($_COOKIE, 'lang');
echo GREETINGS[$language]
    ?? GREETINGS['en'];
?>
<form method="post">
  <button name="lang" value="en">
    English</button>
  <button name="lang" value="sw">
    Kiswahili</button>
  <button name="lang" value="cy">
    Cymraeg</button>
</form>
