<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Naranhi</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="<%= require('../base.css') %>" />
    <link rel="stylesheet" href="<%= require('./app.css') %>" />
    <link rel="stylesheet" href="<%= require('./map/map.css') %>" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
