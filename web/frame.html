<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trimline preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/styles/fonts.css" />
    <link rel="stylesheet" href="/styles/frame.css" />
  </head>
  <body>
    <iframe title="Trimline"></iframe>
    <aside>
      <h1>Trimline preview</h1>
      <p>Device: <span id="device-name"></span></p>
      <label>Offline <input id="offline-switch" type="checkbox" role="switch" /></label>
      <p>Each device has its own storage. Sign in as the lab on a second one to follow an order from both sides.</p>
      <a id="second-device-link" target="_blank">Open another device</a>
    </aside>
  </body>
</html>
