<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tidefern</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring on a text input; the app draws its own focus border. */
      input,
      textarea {
        outline: none;
        min-width: 0;
      }
      /* A multiline input on a phone grows with its text. */
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }
      /* Stands in for the native header's end inset. In the web header, the actions follow the
         title's container, which has an inline max-width. */
      [style*="max-width"]:has(> [style*="max-width"] > [role="heading"]) + div {
        padding-right: 16px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
