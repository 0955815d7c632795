<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- 'self' does not match file:// pages. The frame inherits this policy and adds its own. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file:; style-src 'self' file: 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'"
    />
    <meta http-equiv="x-dns-prefetch-control" content="off" />
    <!-- Without maximum-scale, iOS zooms in when text under 16px takes focus. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>Page</title>
    <style>
      iframe {
        position: fixed;
        inset: 0;
        width: 100%;
        height: 100%;
        border: 0;
        background: white;
      }
    </style>
  </head>
  <body>
    <!--
      WebKit calls no event listener in a frame without allow-scripts, not even the parent's
      (WebKit bug 218086). The sanitizer and the frame's policy each stop the page's scripts.
    -->
    <iframe
      title="Page content"
      sandbox="allow-same-origin allow-scripts allow-forms"
      srcdoc="<link rel='stylesheet' href='main.css'><meta http-equiv='Content-Security-Policy' content=&quot;default-src 'none'; style-src 'unsafe-inline'; img-src data:&quot;>"
    ></iframe>
    <script src="main.js"></script>
  </body>
</html>
