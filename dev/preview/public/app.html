<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1"
    />
    <title>Muster</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/app.css" />
    <script type="importmap">
      {
        "imports": {
          "unpdf/pdfjs": "/unpdf/pdfjs.mjs",
          "#pdfjs-decoders": "/unpdf/pdfjs-decoders.mjs"
        }
      }
    </script>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">Starting Muster…</div>
    <script>
      // In an iframe, `screen` would be the computer's monitor.
      window.screen = { width: innerWidth, height: innerHeight };
      // A phone's density, from which the tab bar derives the size of its notch.
      window.devicePixelRatio = 3;
      window.importUnpdf = () => import('/unpdf/index.mjs');
    </script>
    <script src="/app-entry.js"></script>
  </body>
</html>
