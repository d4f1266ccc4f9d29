<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <!-- Inline, since a browser asks for an icon file again on every route, online or not. -->
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='100 100 824 824' fill='none' stroke-linecap='round' stroke-linejoin='round' stroke-width='84'%3E%3Ccircle cx='512' cy='512' r='412' fill='%23000'/%3E%3Cpath d='M512 202a310 310 0 1 1-297 221' stroke='%230A84FF'/%3E%3Ccircle cx='318' cy='270' r='50' fill='%23FF9F0A'/%3E%3Cpath d='M384 524l92 92 172-188' stroke='%23FFFFFF'/%3E%3C/svg%3E"
    />
    <style>
      /* Black before any script has loaded, so there is no white flash. */
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #000;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* Gesture Handler forgets its `touchAction` prop, and writes `none` on the element itself. */
      .swipe-surface {
        position: relative;
        touch-action: pan-y pinch-zoom !important;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: 2px solid #0a84ff;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
