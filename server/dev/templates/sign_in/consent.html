<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Local provider</title>
    <style>
      form { display: grid; gap: 16px; max-width: 360px; margin: 32px auto; font: 16px system-ui; }
      input, button { box-sizing: border-box; width: 100%; padding: 12px; font: inherit; }
    </style>
  </head>
  <body>
    <form method="post">
      <h1>Local provider</h1>
      <p>This page replaces {{ provider|capfirst }} in development. It accepts any address.</p>
      <label>Name <input name="name" value="Carlos Lima"></label>
      <label>Email <input name="email" type="email" value="carlos@example.com" required></label>
      <button>Continue</button>
      <button name="cancel" formnovalidate>Cancel</button>
    </form>
  </body>
</html>
