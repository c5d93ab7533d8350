<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fleetbook</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>

    <div id="status-bar" aria-hidden="true">
      <span id="status-bar-time"></span>
      <svg width="68" height="14" viewBox="0 0 68 14" fill="currentColor">
        <path id="signal-icon" d="M0 9h3v4H0zm5-2h3v6H5zm5-3h3v9h-3zm5-3h3v12h-3z" />
        <path
          id="wifi-icon"
          d="M31 13l-2.6-2.9a3.8 3.8 0 0 1 5.2 0zM26.8 8.4l-1.4-1.6a8.3 8.3 0 0 1 11.2 0l-1.4 1.6a6.2 6.2 0 0 0-8.4 0zM24.2 5.4l-1.4-1.6a12.3 12.3 0 0 1 16.4 0l-1.4 1.6a10.2 10.2 0 0 0-13.6 0z"
        />
        <rect
          x="44.5"
          y="1.5"
          width="20"
          height="11"
          rx="3.5"
          fill="none"
          stroke="currentColor"
          opacity="0.5"
        />
        <rect x="46" y="3" width="17" height="8" rx="2" />
        <rect x="66" y="5" width="1.5" height="4" rx="0.75" opacity="0.5" />
      </svg>
    </div>

    <aside id="banners" aria-label="Notifications" aria-live="polite"></aside>

    <aside id="controls" aria-label="Phone simulation">
      <h2>Fleetbook preview</h2>
      <p>A simulated phone in Warsaw, with the real server. Each browser tab keeps its own sign-in.</p>
      <label>Airplane mode <input type="checkbox" role="switch" id="airplaneMode" /></label>
      <label>Deny location <input type="checkbox" role="switch" id="denyLocation" /></label>
      <label
        >Location services off <input type="checkbox" role="switch" id="disableLocationServices"
      /></label>
      <label>Deny camera <input type="checkbox" role="switch" id="denyCamera" /></label>
      <p>The sign-in code is 123456.</p>
    </aside>

    <script>
      // The body is the phone's screen and clips its children, so the controls move out of it.
      document.documentElement.append(document.getElementById('controls'));
      // react-native-web takes the window's dimensions from the visual viewport.
      Object.defineProperties(visualViewport, {
        width: { get: () => document.body.clientWidth },
        height: { get: () => document.body.clientHeight },
      });
    </script>
  </body>
</html>
