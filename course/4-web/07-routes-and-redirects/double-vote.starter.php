<?php
$method = $_SERVER['REQUEST_METHOD'];
$path = $_SERVER['REQUEST_URI'];

if ($method === 'POST') {
    header('Location: /results?voted=1');
}
if ($path === '/results') {
    exit('Results so far');
}
?>
<form method="post">
  <button>Vote for the park</button>
</form>
