<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Muster preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/panel.css" />
    <link rel="stylesheet" href="/panel-parts.css" />
    <link rel="stylesheet" href="/phone-frame.css" />
  </head>
  <body>
    <script src="/panel-entry.js"></script>
  </body>
</html>
