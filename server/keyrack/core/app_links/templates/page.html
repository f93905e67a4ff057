<!doctype html>
<html lang="$language">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="0; url=$app_url" />
    <title>Keyrack</title>
    <style>
      body {
        display: grid;
        place-content: center;
        min-height: 100vh;
        margin: 0 24px;
        background: #047857;
        color: #ffffff;
        font-family: system-ui, sans-serif;
        line-height: 1.5;
        text-align: center;
      }
      a {
        padding: 14px 24px;
        border-radius: 12px;
        background: #ffffff;
        color: #047857;
        font-weight: 600;
        text-decoration: none;
      }
      p {
        max-width: 320px;
      }
    </style>
  </head>
  <body>
    <h1>Keyrack</h1>
    <a href="$app_url">$action</a>
    <p>$hint</p>
  </body>
</html>
