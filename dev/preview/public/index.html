<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Featherline preview</title>
    <link rel="icon" href="/app-assets/mark.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <iframe id="phone" title="Featherline" src="/app.html"></iframe>
    <aside>
      <h1>Featherline preview</h1>
      <h2>Test logins</h2>
      <ul id="test-logins"></ul>
      <h2>Server clock</h2>
      <p>
        <span id="server-time"></span>
        <button data-advance-minutes="5">+5 min</button>
        <button data-advance-minutes="60">+1 hour</button>
        <button data-advance-minutes="1440">+1 day</button>
      </p>
      <h2>Permissions</h2>
      <p>
        <label
          ><input type="checkbox" data-adapter="camera" checked /> Camera</label
        >
        <label
          ><input type="checkbox" data-adapter="calendar" checked />
          Calendar</label
        >
        <label
          ><input type="checkbox" data-adapter="location" checked />
          Location</label
        >
        <label
          ><input type="checkbox" data-adapter="notifications" checked />
          Notifications</label
        >
      </p>
      <h2>On the phone</h2>
      <ul
        id="device"
        data-empty-text="Notifications, calendar events and opened links appear here."
      ></ul>
      <h2>Outbox</h2>
      <ul
        id="outbox"
        data-empty-text="Sign-in codes and other messages appear here."
      ></ul>
    </aside>
    <script src="/settings.js"></script>
    <script type="module" src="/panel.js"></script>
  </body>
</html>
