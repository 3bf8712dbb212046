<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- The user's frames inherit this policy. With no frame-src, they cannot navigate either. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src blob: data: 'unsafe-inline' 'unsafe-eval'; frame-src 'none'; object-src 'none'; form-action 'none'"
    />
    <meta http-equiv="x-dns-prefetch-control" content="off" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Preview</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      main {
        position: fixed;
        inset: 0;
        overflow: clip;
      }
      iframe {
        position: absolute;
        top: 0;
        left: calc((100% - var(--width, 100%) * var(--scale, 1)) / 2);
        width: var(--width, 100%);
        height: calc(100% / var(--scale, 1));
        transform: scale(var(--scale, 1));
        transform-origin: 0 0;
        border: 0;
        background: white;
      }
      /* Browsers stop rendering a frame that is hidden in any other way. */
      iframe[inert] {
        opacity: 0;
      }
    </style>
  </head>
  <body>
    <main id="stage"></main>
    <script type="text/plain" id="guest">
      /* guest */
    </script>
    <script>
      /* shell */
    </script>
  </body>
</html>
