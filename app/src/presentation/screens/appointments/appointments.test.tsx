import { screen, waitFor } from '@testing-library/react-native';
import {
  addMinutes,
  buildAppointment,
  buildService,
} from '../../../../test/fixtures';
import {
  api,
  devices,
  expectText,
  pressButton,
  renderApp,
  renderSignedInApp,
  selectOption,
  selectTab,
  user,
} from '../../../../test/renderApp';

const POLICY = 'Late cancellations cost half the price.';

async function openUpcomingVisit(values) {
  const appointment = api.addAppointment({ owner: user, ...values });
  await renderSignedInApp();
  await pressButton('View visit');
  return appointment;
}

async function openCompletedVisit(values) {
  const appointment = api.addAppointment({
    owner: user,
    start: '2027-01-02T15:00:00.000Z',
    status: 'completed',
    ...values,
  });
  await renderSignedInApp();
  await selectTab('Visits');
  await selectTab('Past');
  await pressButton(/Brow Shaping/);
  return appointment;
}

describe('rescheduling', () => {
  test('a service that has left the menu asks the client to call', async () => {
    await openUpcomingVisit({ service: buildService() });

    await pressButton('Reschedule');

    await expectText(/no longer on the menu. Please call/);
  });

  test('shows the old and the new time', async () => {
    await openUpcomingVisit();

    await pressButton('Reschedule');
    await pressButton('2:00 PM');

    await expectText(/Old time: Tue, Jan 12 at 10:00 AM/);
    await expectText(/New time: Tue, Jan 12 at 2:00 PM/);
  });

  test('inside 24 hours shows the policy and still goes through', async () => {
    await openUpcomingVisit({ start: addMinutes(api.now, 300) });

    await pressButton('Reschedule');
    await expectText(POLICY);
    await pressButton('Pick a new time');
    await pressButton('2:00 PM');
    await pressButton('Confirm');

    await expectText('Visit moved');
  });
});

describe('cancelling', () => {
  test('inside 24 hours shows the policy and still goes through', async () => {
    await openUpcomingVisit({ start: addMinutes(api.now, 300) });

    await pressButton('Cancel visit');
    await expectText(POLICY);
    await pressButton('Yes, cancel it');

    await expectText('Cancelled');
  });

  test('earlier shows no policy', async () => {
    await openUpcomingVisit();

    await pressButton('Cancel visit');

    await expectText('Cancel this visit?');
    expect(screen.queryByText(POLICY)).toBeNull();
  });
});

describe('Add to Calendar', () => {
  test('links to the settings when permission is denied', async () => {
    devices.calendar.isAllowed = false;
    await openUpcomingVisit();

    await pressButton('Add to Calendar');
    await pressButton('Open Settings');

    await waitFor(() =>
      expect(devices.systemLinks.openedUrls).toEqual(['app-settings:']),
    );
  });

  test('says that the visit is still booked when the calendar fails', async () => {
    devices.calendar.saveEvent = () =>
      Promise.reject(new Error('Calendar provider failed'));
    await openUpcomingVisit();

    await pressButton('Add to Calendar');

    await expectText(/Your visit is still booked/);
  });
});

describe('Directions', () => {
  const DESTINATION_URL =
    'https://maps.apple.com/?daddr=12%20Main%20St%2C%20Albany%2C%20NY';

  async function openDirections() {
    await pressButton('Directions');
    await waitFor(() => expect(devices.systemLinks.openedUrls).toHaveLength(1));
    return devices.systemLinks.openedUrls.pop();
  }

  test('passes the position to the maps app and not to the server', async () => {
    await openUpcomingVisit();

    expect(await openDirections()).toBe(
      `${DESTINATION_URL}&saddr=40.6892,-73.9857`,
    );
    expect(JSON.stringify(api.requests)).not.toContain('40.68');
  });

  test('opens with the address alone when location is denied', async () => {
    devices.location.isAllowed = false;
    await openUpcomingVisit();

    expect(await openDirections()).toBe(DESTINATION_URL);
  });

  test('asks for location only on the first tap', async () => {
    await openUpcomingVisit();

    await openDirections();
    await openDirections();

    expect(devices.location.requestCount).toBe(1);
  });
});

describe('a completed visit', () => {
  test('shows the aftercare', async () => {
    await openCompletedVisit({ aftercare: 'Keep dry for a day.' });

    await expectText('Keep dry for a day.');
  });

  test('is booked again from the time step with the same artist', async () => {
    await openCompletedVisit();

    await pressButton('Book again');

    expect(await screen.findByRole('radio', { name: 'Maya' })).toBeChecked();
  });

  test('is booked again from the first step when its service has left the menu', async () => {
    await openCompletedVisit({ service: buildService() });

    await pressButton('Book again');

    await expectText('Who is this visit for?');
  });

  test('cannot be rated without stars', async () => {
    await openCompletedVisit();

    await pressButton('Rate visit');
    await pressButton('Send review');

    await expectText('Choose 1 to 5 stars');
  });

  test('shows the deadline for editing its review', async () => {
    await openCompletedVisit();

    await pressButton('Rate visit');
    await selectOption('4 stars');
    await pressButton('Send review');

    await expectText(/You can edit it until Mon, Jan 11 at 8:00 AM/);
  });

  test('offers no edit after the deadline', async () => {
    await openCompletedVisit({
      review: {
        stars: 5,
        comment: 'Lovely',
        editableUntil: addMinutes(api.now, -1),
      },
    });

    await expectText('Lovely');
    expect(screen.queryByRole('button', { name: 'Edit review' })).toBeNull();
  });
});

test('the list loads its next page', async () => {
  const [first, second] = ['Henna Brows', 'Lash Lift'].map(serviceName =>
    buildAppointment({ owner: user, serviceName }),
  );
  api.setResponse('GET /appointments', ({ query }) =>
    query.cursor === first.id
      ? { items: [second], nextCursor: null }
      : { items: [first], nextCursor: first.id },
  );
  await renderSignedInApp();
  await selectTab('Visits');

  await pressButton('Show more');

  await expectText('Lash Lift');
});

test('a notification that started the app opens its visit', async () => {
  const { id: appointmentId } = api.addAppointment({
    owner: user,
    notes: 'Sensitive skin',
  });
  devices.notifications.tapNotification({ type: 'appointment', appointmentId });
  await devices.tokenStorage.setToken(api.issueToken(user));

  renderApp();

  await expectText('Sensitive skin');
});
