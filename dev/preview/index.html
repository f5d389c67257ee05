<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ringwell</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="phone"><div id="root"></div></main>
    <aside id="dev-panel" aria-label="Development panel"></aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
