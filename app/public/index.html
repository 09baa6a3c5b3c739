<!doctype html>
<html lang="%LANG_ISO_CODE%" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <!-- `interactive-widget` keeps a fixed header and footer visible while Android's keyboard is open. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>فعّل JavaScript لتستخدم تفضّل.</p>
      <p lang="en" dir="ltr">Enable JavaScript to use Tafaddal.</p>
    </noscript>
    <div id="root"></div>
    <script>
      // The first formatter loads the locale data, which is slow. Here that overlaps the download of the app.
      new Intl.DateTimeFormat('ar');
    </script>
  </body>
</html>
