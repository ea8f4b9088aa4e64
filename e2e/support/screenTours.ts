import { testLogins } from '../../dev/demo/testLogins';

// Each tour walks through screens of the demo studio and calls `inspectScreen(name)` on each.

function createVisitor(phone, inspectScreen) {
  /** Presses a button, inspects what it opens, runs `visitChildren`, and closes it again. */
  return async function visitScreen(
    buttonName,
    screenName,
    { closeLabel = 'Back', visitChildren } = {},
  ) {
    await phone.getByRole('button', buttonName).first().click();
    await inspectScreen(screenName);
    await visitChildren?.();
    await phone.pressButton(closeLabel);
  };
}

async function tourSignIn(phone, inspectScreen, backend) {
  await inspectScreen('welcome');
  await phone.fillField('E-mail address', 'eva@example.com');
  await phone.pressButton('Send code');
  await phone.expectText('Enter your code');
  await inspectScreen('code');
  await phone.fillField(
    '6-digit code',
    backend.readLatestCode('eva@example.com'),
  );
  await phone.pressButton('Save and continue');
  await inspectScreen('profile-setup');
}

async function tourBooking(phone, inspectScreen) {
  await inspectScreen('home');
  await phone.pressButton('Book');
  await inspectScreen('book-person');
  await phone.pressButton('Continue');
  await inspectScreen('book-service');
  await phone.chooseService('Henna Brows');
  await inspectScreen('book-time');
  await phone.getByRole('button', /PM$/).first().click();
  await inspectScreen('book-confirm');
  await phone.pressButton('Confirm');
  await inspectScreen('booked');
}

async function tourAppointments(phone, inspectScreen) {
  const visitScreen = createVisitor(phone, inspectScreen);
  await phone.selectTab('Visits');
  await inspectScreen('visits');
  await visitScreen(/Brow Lamination/, 'visit', {
    visitChildren: () =>
      visitScreen('Cancel visit', 'cancel-visit', { closeLabel: 'Keep visit' }),
  });
  await phone.selectTab('Past');
  await inspectScreen('past-visits');
  await visitScreen(/Lash Fill/, 'past-visit', {
    visitChildren: () => visitScreen('Rate visit', 'rate-visit'),
  });
  await phone.selectTab('Rewards');
  await inspectScreen('rewards');
}

async function tourAccount(phone, inspectScreen) {
  const visitScreen = createVisitor(phone, inspectScreen);
  await phone.selectTab('Account');
  await inspectScreen('account');
  await visitScreen('Edit profile', 'profile');
  await visitScreen('Family', 'family', {
    visitChildren: () => visitScreen(/^Lia/, 'family-member'),
  });
  await visitScreen('Sign-in details', 'sign-in-details', {
    visitChildren: () => visitScreen(/^E-mail/, 'change-email'),
  });
  await visitScreen('Notifications', 'notifications');
  await visitScreen('Appearance', 'appearance', { closeLabel: 'Done' });
  await visitScreen('The studio', 'studio');
  await visitScreen('Privacy', 'privacy');
  await visitScreen('Delete account', 'delete-account', {
    closeLabel: 'Keep my account',
  });
}

async function tourBrowsAndChat(phone, inspectScreen) {
  const visitScreen = createVisitor(phone, inspectScreen);
  await visitScreen('Chat', 'chat-empty', {
    async visitChildren() {
      await phone.pressButton('When is my next visit?');
      await phone.expectText('See my visits');
      await inspectScreen('chat');
    },
  });
  await phone.selectTab('Try brows');
  await phone.expectText('Press and hold to compare');
  await inspectScreen('try-brows');
  await phone.pressButton('Recommend');
  await inspectScreen('recommendation');
}

async function tourToday(phone, inspectScreen) {
  const visitScreen = createVisitor(phone, inspectScreen);
  await inspectScreen('today');
  await visitScreen(/ with /, 'staff-booking', {
    async visitChildren() {
      await visitScreen('Reassign', 'reassign', { closeLabel: 'Not now' });
      await visitScreen('Move', 'move');
    },
  });
  await phone.selectTab('Clients');
  await inspectScreen('clients');
  await visitScreen('New client', 'new-client');
  await phone.fillField('Search clients', 'silva');
  await visitScreen(/Silva/, 'client', {
    async visitChildren() {
      await visitScreen(/Redeem or adjust/, 'client-points', {
        visitChildren: () => visitScreen('Redeem', 'redeem'),
      });
      await visitScreen(/^Staff notes/, 'staff-notes');
      await visitScreen(/^Patch test/, 'patch-test');
    },
  });
}

async function tourStudioSetup(phone, inspectScreen) {
  const visitScreen = createVisitor(phone, inspectScreen);
  await phone.selectTab('Services');
  await inspectScreen('services');
  await visitScreen(/^Henna/, 'service');
  await phone.selectTab('More');
  await inspectScreen('more');
  await visitScreen(/^Studio details/, 'studio-details');
  await visitScreen(/^Perks/, 'perks', {
    visitChildren: () => visitScreen(/^Aftercare/, 'perk'),
  });
  await visitScreen(/^Reviews/, 'reviews');
  await visitScreen(/^Chat answers/, 'chat-answers', {
    visitChildren: () => visitScreen(/^Where can I park/, 'chat-answer'),
  });
}

async function tourTeam(phone, inspectScreen) {
  const visitScreen = createVisitor(phone, inspectScreen);
  await phone.selectTab('Team');
  await inspectScreen('team');
  await visitScreen('New artist', 'new-artist');
  await phone.pressButton(/^Imani/);
  await inspectScreen('artist');
  await visitScreen('Edit hours', 'weekly-hours');
  await visitScreen(/^Name and services/, 'artist-services');
  await visitScreen('Part of a day', 'time-off');
  await phone.pressButton('Whole days');
  await phone.pressButton('Save');
  await inspectScreen('affected-bookings');
  await phone.pressButton('Save and review');
  await inspectScreen('needs-attention');
}

export const screenTours = [
  { name: 'sign-in', runTour: tourSignIn },
  { name: 'booking', runTour: tourBooking, email: testLogins.client.email },
  { name: 'visit', runTour: tourAppointments, email: testLogins.client.email },
  { name: 'account', runTour: tourAccount, email: testLogins.client.email },
  {
    name: 'brow and chat',
    runTour: tourBrowsAndChat,
    email: testLogins.client.email,
  },
  { name: 'day and client', runTour: tourToday, email: testLogins.owner.email },
  {
    name: 'studio set-up',
    runTour: tourStudioSetup,
    email: testLogins.owner.email,
  },
  { name: 'team', runTour: tourTeam, email: testLogins.owner.email },
];
