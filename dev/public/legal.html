<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dishvane development preview</title>
  </head>
  <body style="font-family: system-ui; margin: 2rem">
    <h1>Development preview</h1>
    <p>A release opens <code>TERMS_URL</code> or <code>PRIVACY_URL</code> here.</p>
  </body>
</html>
