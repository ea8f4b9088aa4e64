<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Featherline</title>
    <link rel="icon" href="/app-assets/mark.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
        text-rendering: geometricPrecision;
      }
      input,
      textarea {
        outline: none;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
      /* A multiline input grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script src="/settings.js"></script>
    <script src="/canvaskit/canvaskit.js"></script>
    <script type="module">
      // Skia reads the CanvasKit global when its module loads.
      globalThis.CanvasKit = await CanvasKitInit({
        locateFile: fileName => `/canvaskit/${fileName}`,
      });
      document.body.append(
        Object.assign(document.createElement('script'), { src: '/app.js' }),
      );
    </script>
  </body>
</html>
