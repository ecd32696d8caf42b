<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="robots" content="noindex" />
    <title>Free Food Finder back office</title>
    <link rel="icon" href="/icons/favicon.svg" />
    <script type="module" src="/admin/main.tsx"></script>
  </head>
  <body>
    <div id="root">
      <noscript class="splash"
        >Turn on JavaScript to use the back office.</noscript
      >
    </div>
  </body>
</html>
