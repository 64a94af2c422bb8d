<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Onglai</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        background: #1e1e1e;
        color-scheme: dark;
      }

      #root {
        display: flex;
      }

      * {
        scrollbar-width: none;
      }

      /* On a phone a covered screen keeps its size. React Navigation's web view collapses it. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
