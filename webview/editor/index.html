<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- 'self' does not match file:// pages. CodeMirror adds its styles in a style element. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file:; style-src 'self' file: 'unsafe-inline'; font-src data:; base-uri 'none'; form-action 'none'"
    />
    <!-- Without maximum-scale, iOS zooms in when text under 16px takes focus. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>Code editor</title>
    <link rel="stylesheet" href="main.css" />
  </head>
  <body>
    <script src="main.js"></script>
  </body>
</html>
