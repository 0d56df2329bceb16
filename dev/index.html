<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dayrounds preview</title>
    <link rel="icon" href="../assets/logo.svg" />
    <link rel="stylesheet" href="./preview/desk/desk.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./preview/desk/main.tsx"></script>
  </body>
</html>
