<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Card details</title>
    <style>
      :root { color-scheme: light dark; }
      body {
        margin: 0; padding: 12px 20px; font: 13px / 18px system-ui, sans-serif;
        background: light-dark(#f9fafb, #131416); color: light-dark(#5a6371, #9ba3af);
      }
      dl { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; margin: 0; }
      dl div { padding: 14px 16px; border-radius: 12px; background: light-dark(#eceef1, #2a2d33); }
      dl div:first-child { grid-column: 1 / -1; }
      dd { margin: 4px 0 0; font-size: 20px; line-height: 26px; font-weight: 600; user-select: all; color: light-dark(#161719, #f7f8f9); }
    </style>
  </head>
  <body>
    <dl>
      <div><dt>Card number</dt><dd>4000 0099 0000 $LAST4</dd></div>
      <div><dt>Expiry</dt><dd>$EXPIRY</dd></div>
      <div><dt>Security code</dt><dd>$SECURITY_CODE</dd></div>
    </dl>
    <p>This is a test card. It pays for nothing.</p>
  </body>
</html>
