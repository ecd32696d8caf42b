<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Phone preview · Free Food Finder</title>
    <link rel="icon" href="/icons/favicon.svg" />
    <script type="module" src="/dev/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
