<!doctype html>
<!-- No lang attribute: the phone's own languages then choose between regional Han glyphs. -->
<html>
  <head>
    <meta charset="utf-8" />
    <!-- 'self' does not match file:// pages. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file:"
    />
    <title>Lettering</title>
  </head>
  <body>
    <script src="main.js"></script>
  </body>
</html>
