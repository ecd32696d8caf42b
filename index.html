<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Free Food Finder</title>
    <meta
      name="description"
      content="Find free food near you: pantries, meals and programs for kids. No account needed." />
    <meta
      name="theme-color"
      content="#FFFFFF"
      media="(prefers-color-scheme: light)" />
    <meta
      name="theme-color"
      content="#1E1E20"
      media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/icons/favicon.svg" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <script type="module" src="/web/main.tsx"></script>
  </head>
  <body>
    <div id="root">
      <div class="splash">
        <img
          src="/icons/favicon.svg"
          alt="Free Food Finder"
          width="72"
          height="72" />
        <noscript>
          <p>
            Turn on JavaScript to find free food, or call
            <a href="tel:211">211</a>.
          </p>
          <p lang="es">
            Activa JavaScript para buscar comida gratis, o llama al
            <a href="tel:211">211</a>.
          </p>
        </noscript>
      </div>
    </div>
  </body>
</html>
