<?php
$method = $_SERVER['REQUEST_METHOD'];
$uri = $_SERVER['REQUEST_URI'];
$path = parse_url($uri, PHP_URL_PATH);

if ($method === 'POST') {
    http_response_code(303);
    header('Location: /results?voted=1');
    exit;
}
if ($path === '/results') {
    exit('Results so far');
}
?>
<form method="post">
  <button>Vote for the park</button>
</form>
