<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Candela</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main id="phone">
      <p class="loading">
        Building Candela. The first time takes about a minute.
      </p>
    </main>
    <aside id="device-panel" aria-label="Simulated device"></aside>
    <script src="/dev/index.bundle?platform=web&lazy=false" defer></script>
  </body>
</html>
