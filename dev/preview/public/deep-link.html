<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Returning to Tributary</title>
  </head>
  <body>
    <!-- A browser cannot open the app's scheme, so the sign-in popup ends here. -->
    <script>
      const url = new URLSearchParams(location.search).get('url') + location.hash;
      new BroadcastChannel('deepLinks').postMessage(url);
      const launchLink = document.createElement('a');
      launchLink.href = `/?${new URLSearchParams({ launchUrl: url })}`;
      launchLink.textContent = 'Launch Tributary with this link';
      document.body.append(launchLink);
    </script>
  </body>
</html>
