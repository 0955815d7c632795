<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport"
    content="width=device-width">
  <title>
    <?= escapeHtml($title) ?>
  </title>
  <link rel="stylesheet"
    href="/style.css">
</head>
<body>
  <header>
    <a href="/">Kiln Street Pottery</a>
  </header>
  <h1><?= escapeHtml($title) ?></h1>
  <?= $content ?>
</body>
</html>
