<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Naranhi preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/frame.css" />
    <script defer src="/frame.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
