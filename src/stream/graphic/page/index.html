<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:">
<title>Graphic</title>
</head>
<body>
<canvas style="position: fixed; inset: 0; width: 100%; height: 100%"></canvas>
<script id="graphic" type="application/json">"GRAPHIC_JSON"</script>
<script type="module" src="main.ts"></script>
</body>
</html>
