<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{title}} · Trunkline</title>
    <link rel="icon" href="assets/mark.svg" />
    <link rel="stylesheet" href="assets/site.css" />
  </head>
  <body>
    <header><img src="assets/mark.svg" alt="" width="40" height="40" />Trunkline</header>
    <main>
      <h1>{{title}}</h1>
      {{{contentHtml}}}
    </main>
    <footer>
      <a href="privacy">Privacy</a>
      <a href="delete-account">Delete your account</a>
    </footer>
  </body>
</html>
