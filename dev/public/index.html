<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Engawa</title>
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
      }

      /* React Navigation's browser font, in place of which a phone uses its system font. */
      [style*='system-ui'] {
        font-family: Roboto, sans-serif !important;
      }

      /* As Text's line break strategy on iOS: no last line of one word, and no line that starts with ー or ょ. */
      div[dir] {
        text-wrap-style: pretty;
        line-break: strict;
      }

      /* The app's fields draw their own focus border. */
      input,
      textarea {
        outline: none;
      }

      /* A multiline TextInput grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }

      /* A covered screen keeps its layout on a phone. Without one, a list loses its scroll position. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* react-native-safe-area-context reads the insets from this element's padding. */
      body > [style*='safe-area-inset'] {
        padding: 47px 0 34px !important;
      }

      body:has(#dev-bar) > [style*='safe-area-inset'] {
        padding-top: 0 !important;
      }

      @media (min-width: 520px) {
        html {
          display: grid;
          place-items: center;
          background: #2b2d31;
        }

        body {
          width: 390px;
          height: min(844px, 100vh - 40px);
          border-radius: 28px;
          box-shadow: 0 0 0 10px #0e0f11;
          /* Keeps fixed elements, such as modals, inside the frame. */
          contain: strict;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
