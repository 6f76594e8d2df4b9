<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAFAFA" />
    <title>Upbow</title>
    <meta name="description" content="A practice tracker and tuner for violinists." />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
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
      :lang(ja) {
        word-break: auto-phrase;
      }
      body :focus-visible {
        outline: 2px solid var(--focus-colour);
        outline-offset: 1px;
      }
      /* Headers and sheets take focus only as the starting point for Tab. */
      body [tabindex='-1']:focus-visible {
        outline: none;
      }
      /* Extends a switch's transparent input to a full touch target. */
      input[role='switch'] {
        top: calc(50% - 22px);
        height: 44px;
        border-radius: 12px;
      }
      /* Scrolls a focused control clear of the floating toast and pills. */
      div {
        scroll-padding-bottom: min(128px, 25%);
      }
      /* Keeps a field's label and error in view when it takes focus. */
      input,
      textarea {
        scroll-margin-block: 64px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
