<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        scrollbar-color: #8888 transparent;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      /* A multiline field grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      /* A text field shows its focus with the border of its rounded box. */
      :focus-visible:not(input, textarea) {
        outline: 2px solid var(--focus-ring);
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Tarima needs JavaScript. / Tarima necesita JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
