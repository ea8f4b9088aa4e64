import { testLogins } from '../../dev/demo/testLogins';

// Each flow navigates through screens of the demo studio and calls `inspectScreen(name)` on each.

function createScreenOpener(phone, inspectScreen) {
  /** Presses a button, inspects what it opens, runs `openChildScreens`, and closes it again. */
  return async function openScreen(
    buttonName,
    screenName,
    { closeLabel = 'Back', openChildScreens } = {},
  ) {
    await phone.getByRole('button', buttonName).first().click();
    await inspectScreen(screenName);
    await openChildScreens?.();
    await phone.pressButton(closeLabel);
  };
}

async function runSignInFlow(phone, inspectScreen, backend) {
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

async function runBookingFlow(phone, inspectScreen) {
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

async function runAppointmentsFlow(phone, inspectScreen) {
  const openScreen = createScreenOpener(phone, inspectScreen);
  await phone.selectTab('Visits');
  await inspectScreen('visits');
  await openScreen(/Brow Lamination/, 'visit', {
    openChildScreens: () =>
      openScreen('Cancel visit', 'cancel-visit', { closeLabel: 'Keep visit' }),
  });
  await phone.selectTab('Past');
  await inspectScreen('past-visits');
  await openScreen(/Lash Fill/, 'past-visit', {
    openChildScreens: () => openScreen('Rate visit', 'rate-visit'),
  });
  await phone.selectTab('Rewards');
  await inspectScreen('rewards');
}

async function runAccountFlow(phone, inspectScreen) {
  const openScreen = createScreenOpener(phone, inspectScreen);
  await phone.selectTab('Account');
  await inspectScreen('account');
  await openScreen('Edit profile', 'profile');
  await openScreen('Family', 'family', {
    openChildScreens: () => openScreen(/^Lia/, 'family-member'),
  });
  await openScreen('Sign-in details', 'sign-in-details', {
    openChildScreens: () => openScreen(/^E-mail/, 'change-email'),
  });
  await openScreen('Notifications', 'notifications');
  await openScreen('Appearance', 'appearance', { closeLabel: 'Done' });
  await openScreen('The studio', 'studio');
  await openScreen('Privacy', 'privacy');
  await openScreen('Delete account', 'delete-account', {
    closeLabel: 'Keep my account',
  });
}

async function runBrowsAndChatFlow(phone, inspectScreen) {
  const openScreen = createScreenOpener(phone, inspectScreen);
  await openScreen('Chat', 'chat-empty', {
    async openChildScreens() {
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

async function runTodayFlow(phone, inspectScreen) {
  const openScreen = createScreenOpener(phone, inspectScreen);
  await inspectScreen('today');
  await openScreen(/ with /, 'staff-booking', {
    async openChildScreens() {
      await openScreen('Reassign', 'reassign', { closeLabel: 'Not now' });
      await openScreen('Move', 'move');
    },
  });
  await phone.selectTab('Clients');
  await inspectScreen('clients');
  await openScreen('New client', 'new-client');
  await phone.fillField('Search clients', 'silva');
  await openScreen(/Silva/, 'client', {
    async openChildScreens() {
      await openScreen(/Redeem or adjust/, 'client-points', {
        openChildScreens: () => openScreen('Redeem', 'redeem'),
      });
      await openScreen(/^Staff notes/, 'staff-notes');
      await openScreen(/^Patch test/, 'patch-test');
    },
  });
}

async function runStaffBookingFlow(phone, inspectScreen) {
  const openScreen = createScreenOpener(phone, inspectScreen);
  await phone.pressButton('New booking');
  await inspectScreen('staff-book-client');
  await phone.pressButton('New client');
  await phone.fillField('First name', 'Rosalind');
  await phone.fillField('Phone number', '718-555-0147');
  await phone.pressButton('Save client');
  await phone.expectText('Account holder');
  await inspectScreen('staff-book-person');
  await openScreen('Add a family member', 'staff-book-family-member');
  await phone.pressButton('Continue');
  await inspectScreen('staff-book-service');
  await phone.chooseService('Henna Brows');
  await inspectScreen('staff-book-time');
  await phone.fillField('Time', '9pm');
  await phone.pressButton('Book visit');
  await phone.selectTab('Clients');
  await phone.fillField('Search clients', 'rosalind');
  await phone.pressButton(/^Rosalind/);
  await openScreen('Merge record', 'merge-client');
}

async function runStudioSetupFlow(phone, inspectScreen) {
  const openScreen = createScreenOpener(phone, inspectScreen);
  await phone.selectTab('Services');
  await inspectScreen('services');
  await openScreen(/^Henna/, 'service');
  await phone.selectTab('More');
  await inspectScreen('more');
  await openScreen(/^Studio details/, 'studio-details');
  await openScreen(/^Perks/, 'perks', {
    openChildScreens: () => openScreen(/^Aftercare/, 'perk'),
  });
  await openScreen(/^Reviews/, 'reviews');
  await openScreen(/^Chat answers/, 'chat-answers', {
    openChildScreens: () => openScreen(/^Where can I park/, 'chat-answer'),
  });
}

async function runTeamFlow(phone, inspectScreen) {
  const openScreen = createScreenOpener(phone, inspectScreen);
  await phone.selectTab('Team');
  await inspectScreen('team');
  await openScreen('New artist', 'new-artist');
  await phone.pressButton(/^Imani/);
  await inspectScreen('artist');
  await openScreen('Edit hours', 'weekly-hours');
  await openScreen(/^Name and services/, 'artist-services');
  await openScreen('Part of a day', 'time-off');
  await phone.pressButton('Whole days');
  await phone.pressButton('Save');
  await inspectScreen('affected-bookings');
  await phone.pressButton('Save and review');
  await inspectScreen('needs-attention');
}

export const screenFlows = [
  { name: 'sign-in', runFlow: runSignInFlow },
  { name: 'booking', runFlow: runBookingFlow, email: testLogins.client.email },
  {
    name: 'visit',
    runFlow: runAppointmentsFlow,
    email: testLogins.client.email,
  },
  { name: 'account', runFlow: runAccountFlow, email: testLogins.client.email },
  {
    name: 'brow and chat',
    runFlow: runBrowsAndChatFlow,
    email: testLogins.client.email,
  },
  {
    name: 'day and client',
    runFlow: runTodayFlow,
    email: testLogins.owner.email,
  },
  {
    name: 'staff booking',
    runFlow: runStaffBookingFlow,
    email: testLogins.owner.email,
  },
  {
    name: 'studio set-up',
    runFlow: runStudioSetupFlow,
    email: testLogins.owner.email,
  },
  { name: 'team', runFlow: runTeamFlow, email: testLogins.owner.email },
];
