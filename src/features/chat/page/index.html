<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src https://static-cdn.jtvnw.net https://files.kick.com https://cdn.7tv.app https://cdn.betterttv.net https://cdn.frankerfacez.com">
<meta name="referrer" content="no-referrer">
<title>Chat</title>
<link rel="stylesheet" href="style.css">
</head>
<body>
<svg id="icons" aria-hidden="true">
  <symbol id="twitch" viewBox="0 0 16 16">
    <rect width="16" height="16" rx="4" fill="#9146ff"/>
    <path d="M3.5 3h9v6l-2.5 2.5H8L6 13.5v-2H3.5z" fill="#fff"/>
    <path d="M7.2 5v3.2M10 5v3.2" stroke="#9146ff" stroke-width="1.3"/>
  </symbol>
  <symbol id="kick" viewBox="0 0 16 16">
    <rect width="16" height="16" rx="4" fill="#53fc18"/>
    <path d="M4 3.5h2.6v3L9.3 3.5h3.2L8.6 8l3.9 4.5H9.3L6.6 9.5v3H4z"/>
  </symbol>
  <symbol id="broadcaster" viewBox="0 0 16 16">
    <path d="M1 4h9.5v3L15 4.5v7L10.5 9v3H1z" fill="#ff6b60"/>
  </symbol>
  <symbol id="moderator" viewBox="0 0 16 16">
    <path d="M8 1l6 2v5c0 3.5-2.5 5.8-6 7.2C4.5 13.8 2 11.5 2 8V3z" fill="#3ddc84"/>
  </symbol>
  <symbol id="vip" viewBox="0 0 16 16">
    <path d="M4 2.5h8l3.2 4L8 14.5l-7.2-8z" fill="#ff7ad9"/>
  </symbol>
  <symbol id="subscriber" viewBox="0 0 16 16">
    <path d="M8 1l2.2 4.6 5 .7-3.6 3.5.9 5L8 12.4l-4.5 2.4.9-5L.8 6.3l5-.7z" fill="#ffc53d"/>
  </symbol>
</svg>
<main></main>
<script type="module" src="main.ts"></script>
</body>
</html>
