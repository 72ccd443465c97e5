<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Sample browser source</title>
    <style>
      div {
        position: fixed;
        left: 30%;
        width: 40%;
        display: grid;
        place-items: center;
        font: bold 3.6vmin sans-serif;
      }
      #opaque {
        top: 20%;
        height: 8%;
        background: rgb(255 220 0);
      }
      #translucent {
        top: 28%;
        height: 8%;
        background: rgb(255 255 255 / 50%);
      }
    </style>
  </head>
  <body>
    <div id="opaque">Sample overlay</div>
    <div id="translucent">Half transparent</div>
  </body>
</html>
