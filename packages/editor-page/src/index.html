<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; worker-src blob:; style-src 'self' 'unsafe-inline'; font-src 'self'; base-uri 'none'; form-action 'none'"
    />
    <!-- A pinch changes the font size, so the page itself does not zoom. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no"
    />
    <title>Code editor</title>
    <link rel="stylesheet" href="page.css" />
  </head>
  <body>
    <div id="editor"></div>
    <script src="page.js"></script>
  </body>
</html>
