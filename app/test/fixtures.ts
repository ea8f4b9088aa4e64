import { randomUUID } from 'node:crypto';

/** Monday 2027-01-04, 08:00 in the studio. */
export const START_TIME = '2027-01-04T13:00:00.000Z';

export function addMinutes(instant, minutes) {
  return new Date(Date.parse(instant) + minutes * 60_000).toISOString();
}

export function buildStudio(values) {
  return {
    name: 'Arch Studio',
    address: '12 Main St, Albany, NY',
    latitude: 42.65,
    longitude: -73.75,
    phone: '+15185550100',
    timeZone: 'America/New_York',
    country: 'US',
    cancellationPolicy: 'Late cancellations cost half the price.',
    latePolicy: 'We keep your time for 10 minutes.',
    openingHours: [{ day: 2, start: '09:00', end: '17:00' }],
    closures: [],
    bookingOpen: true,
    signInChannels: ['email', 'phone'],
    ...values,
  };
}

export function buildUser(values) {
  return {
    id: randomUUID(),
    role: 'client',
    isAdmin: false,
    firstName: 'Ana',
    lastName: 'Silva',
    email: `${randomUUID()}@example.com`,
    signInPhone: null,
    phone: '+12125550147',
    birthday: null,
    remindersOn: false,
    profileComplete: true,
    points: 0,
    tier: 'Bronze',
    createdAt: START_TIME,
    ...values,
  };
}

export function buildService(values) {
  return {
    id: randomUUID(),
    name: 'Brow Shaping',
    category: 'brow',
    durationMin: 60,
    priceCents: 6000,
    active: true,
    browStyleTags: [],
    description: '',
    preparation: '',
    aftercare: '',
    rebookIntervalDays: null,
    requiresPatchTest: false,
    ...values,
  };
}

export function buildAppointment({
  owner = buildUser(),
  service = buildService(),
  start = '2027-01-12T15:00:00.000Z',
  ...values
} = {}) {
  const id = randomUUID();
  return {
    id,
    originalAppointmentId: id,
    replacedAppointmentId: null,
    ownerId: owner.id,
    personId: owner.id,
    personName: `${owner.firstName} ${owner.lastName}`,
    serviceId: service.id,
    serviceName: service.name,
    serviceCategory: service.category,
    durationMin: service.durationMin,
    priceCents: service.priceCents,
    preparation: service.preparation,
    aftercare: service.aftercare,
    staffId: randomUUID(),
    staffName: 'Maya',
    start,
    end: addMinutes(start, service.durationMin),
    status: 'booked',
    holdExpiresAt: null,
    notes: '',
    freeCancellationUntil: addMinutes(start, -24 * 60),
    cancelledAt: null,
    cancelledBy: null,
    lateCancellation: false,
    rescheduled: false,
    reminders: [],
    patchTestStatus: 'not_required',
    review: null,
    browTryOn: null,
    createdAt: START_TIME,
    ...values,
  };
}

export function addReminders(appointment) {
  appointment.reminders = [24, 2].map(leadHours => ({
    id: `${appointment.id}:${leadHours}h`,
    dueAt: addMinutes(appointment.start, -leadHours * 60),
    title: `Reminder: ${appointment.serviceName}`,
    body: 'Tap for the latest details.',
    target: { type: 'appointment', appointmentId: appointment.id },
  }));
  return appointment;
}
