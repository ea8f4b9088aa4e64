const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 12;

/** `rows` are `[heading, text]` pairs. An unchanged list is left alone, so a text selection survives. */
function renderList(elementId, rows) {
  const list = document.getElementById(elementId);
  const updatedList = list.cloneNode();
  for (const [heading, text] of rows) {
    const item = document.createElement('li');
    item.append(
      Object.assign(document.createElement('strong'), { textContent: heading }),
      text,
    );
    updatedList.append(item);
  }
  if (!updatedList.isEqualNode(list)) {
    list.replaceWith(updatedList);
  }
}

function refreshDevice() {
  const { deviceAdapters } = document.getElementById('phone').contentWindow;
  if (!deviceAdapters) {
    return;
  }
  for (const checkbox of document.querySelectorAll('[data-adapter]')) {
    deviceAdapters[checkbox.dataset.adapter].isAllowed = checkbox.checked;
  }
  const { notifications, calendar, systemLinks } = deviceAdapters;
  renderList('device', [
    ...notifications.listShown().map(({ title, body }) => [title, body]),
    ...[...calendar.events.values()].map(({ title, start }) => [
      `Calendar: ${title}`,
      new Date(start).toLocaleString(),
    ]),
    ...systemLinks.openedUrls.slice(-1).map(url => ['Opened link', url]),
  ]);
}

async function refreshPanel() {
  refreshDevice();
  const response = await fetch(`${globalThis.apiUrl}/dev/outbox`);
  const { items, time, testLogins } = await response.json();

  document.getElementById('server-time').textContent = new Date(
    time,
  ).toLocaleString(undefined, { dateStyle: 'full', timeStyle: 'short' });
  renderList(
    'test-logins',
    Object.values(testLogins).map(({ email, description }) => [
      email,
      description,
    ]),
  );
  renderList(
    'outbox',
    items
      .slice(0, VISIBLE_MESSAGE_COUNT)
      .map(({ channel, to, subject, text }) => [
        subject,
        `${channel} to ${to}\n${text}`,
      ]),
  );
}

for (const button of document.querySelectorAll('[data-advance-minutes]')) {
  button.addEventListener('click', async () => {
    await fetch(`${globalThis.apiUrl}/dev/clock`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        advanceMinutes: Number(button.dataset.advanceMinutes),
      }),
    });
    // The app refetches on this event, as it does on a phone when it returns to the foreground.
    document
      .getElementById('phone')
      .contentDocument.dispatchEvent(
        new Event('visibilitychange', { bubbles: true }),
      );
  });
}

refreshPanel();
setInterval(refreshPanel, POLL_INTERVAL_MS);
