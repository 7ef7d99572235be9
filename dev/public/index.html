<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pullsheet preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* On a phone a covered screen keeps its layout. Without one, a list mounts dozens of rows. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        content-visibility: hidden;
      }
      /* A phone draws no focus outline around a text field. */
      input,
      textarea {
        outline: none;
      }
      /* Gesture Handler sets touch-action to none, which would stop a list from scrolling. */
      [data-testid^="swipe-"] {
        touch-action: pan-y !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
