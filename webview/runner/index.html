<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- The worker comes from a blob, so it inherits this policy and has no network either. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file: 'wasm-unsafe-eval'; worker-src blob:; connect-src 'none'"
    />
    <title>PHP runner</title>
  </head>
  <body>
    <script src="interpreter.js"></script>
    <script src="main.js"></script>
  </body>
</html>
