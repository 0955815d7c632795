<?php
require __DIR__ . '/helpers.php';
require __DIR__ . '/session.php';
const REWARD = 'Free coffee!';

// Add a stamp, or show the card.

?>
<form method="post">
  <button>Buy a coffee</button>
</form>
