<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Fleet</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="preload" href="/fonts/inter-latin.woff2" as="font" crossorigin />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <noscript>Fleet needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
