<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F16733" />
    <link rel="icon" href="/app/favicon.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      [role]:focus-visible {
        outline-offset: 2px;
      }
      /* Brings a control's label and error into view with it. */
      input,
      textarea,
      [role] {
        scroll-margin: 32px 0 56px;
      }
      /* Grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      /* A title takes the focus when its screen opens, but is not a control. */
      h1:focus {
        outline: none;
      }
      /* The splash screen, until the app has drawn something. */
      #root:empty {
        background: url("/app/icon-192.png") center / 96px no-repeat;
        clip-path: inset(calc(50% - 48px) round 24px);
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Esta aplicación necesita JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
