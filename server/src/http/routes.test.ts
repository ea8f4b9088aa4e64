import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createBookableStudio, createClient } from '../../test/factories';
import {
  createFullAccount,
  PERSONAL_TEXT,
  STAFF_NOTE,
} from '../../test/fullAccount';
import { parseStudioTime } from '../../test/studioTime';
import { anonymous, registeredRoutes, server } from '../../test/testServer';

/** Every route, by the least access that it needs. */
const routesByAccess = {
  public: [
    'GET /health',
    'GET /studio',
    'POST /auth/code',
    'POST /auth/verify',
  ],
  client: [
    'POST /auth/sign-out',
    'GET /me',
    'PATCH /me',
    'DELETE /me',
    'POST /me/identifier-change',
    'POST /me/identifier-change/authorize',
    'POST /me/identifier-change/confirm',
    'GET /family-members',
    'POST /family-members',
    'PATCH /family-members/:id',
    'DELETE /family-members/:id',
    'GET /services',
    'GET /services/:id/staff-members',
    'GET /slots',
    'GET /appointments',
    'GET /appointments/:id',
    'GET /appointments/:id/latest',
    'POST /appointments/hold',
    'POST /appointments/:id/release',
    'POST /appointments/:id/confirm',
    'POST /appointments/:id/reschedule',
    'POST /appointments/:id/cancel',
    'POST /reviews',
    'PATCH /reviews/:id',
    'GET /rewards',
    'GET /rewards/history',
    'GET /suggestion',
    'POST /suggestion/dismiss',
    'GET /waitlist',
    'POST /waitlist',
    'DELETE /waitlist/:id',
    'GET /chat',
    'POST /chat',
    'POST /brow-try-ons',
    'POST /devices',
    'GET /notifications',
    'POST /notifications/acknowledge',
  ],
  staff: [
    'GET /staff/schedule',
    'GET /staff/schedule/flagged',
    'POST /staff/schedule/preview',
    'GET /staff/time-off',
    'POST /staff/time-off',
    'DELETE /staff/time-off/:id',
    'POST /staff/appointments',
    'GET /staff/appointments/:id/latest',
    'POST /staff/appointments/:id/reschedule',
    'POST /staff/appointments/:id/complete',
    'POST /staff/appointments/:id/no-show',
    'POST /staff/appointments/:id/keep',
    'POST /staff/appointments/:id/cancel',
    'GET /staff/clients',
    'POST /staff/clients',
    'GET /staff/clients/:id',
    'PUT /staff/clients/:id',
    'GET /staff/clients/:id/appointments',
    'GET /staff/clients/:id/slots',
    'POST /staff/clients/:id/family-members',
    'PUT /staff/clients/:id/notes',
    'POST /staff/clients/:id/merge',
    'GET /staff/clients/:id/points',
    'POST /staff/clients/:id/points',
    'POST /staff/clients/:id/patch-tests',
    'DELETE /staff/patch-tests/:id',
    'GET /staff/members',
    'PATCH /staff/members/:id',
    'GET /staff/services',
    'POST /staff/services',
    'PATCH /staff/services/:id',
    'DELETE /staff/services/:id',
    'GET /staff/perks',
    'POST /staff/perks',
    'PUT /staff/perks/:id',
    'DELETE /staff/perks/:id',
    'GET /staff/reviews',
    'GET /staff/review-averages',
    'GET /staff/faq',
    'POST /staff/faq',
    'PATCH /staff/faq/:id',
    'DELETE /staff/faq/:id',
  ],
  admin: [
    'POST /staff/members',
    'PATCH /staff/members/:id/access',
    'PATCH /staff/studio',
  ],
};

/** The requests with which a client can name a record of `account`, and the status that another client gets. */
function buildRecordRequests({
  service,
  familyMember,
  appointment,
  completedAppointment,
  hold,
  review,
  waitlistEntry,
  browTryOn,
}) {
  return {
    'PATCH /family-members/:id': {
      id: familyMember.id,
      body: { firstName: 'Eva' },
    },
    'DELETE /family-members/:id': { id: familyMember.id },
    'GET /services/:id/staff-members': { id: service.id, expectedStatus: 200 },
    'GET /slots': {
      body: { serviceId: service.id, personId: familyMember.id },
    },
    'GET /appointments/:id': { id: appointment.id },
    'GET /appointments/:id/latest': { id: appointment.id },
    'POST /appointments/hold': {
      body: {
        serviceId: service.id,
        start: parseStudioTime('2027-01-14 10:00'),
        browTryOnId: browTryOn.id,
      },
    },
    'POST /appointments/:id/release': { id: hold.id, expectedStatus: 204 },
    'POST /appointments/:id/confirm': { id: hold.id, expectedStatus: 409 },
    'POST /appointments/:id/reschedule': {
      id: appointment.id,
      body: { holdId: hold.id },
    },
    'POST /appointments/:id/cancel': { id: appointment.id },
    'POST /reviews': {
      body: { appointmentId: completedAppointment.id, stars: 1 },
    },
    'PATCH /reviews/:id': { id: review.id, body: { stars: 1 } },
    'POST /suggestion/dismiss': {
      body: { type: 'rebooking', appointmentId: completedAppointment.id },
    },
    'POST /waitlist': {
      body: {
        serviceId: service.id,
        date: '2027-01-20',
        personId: familyMember.id,
      },
    },
    'DELETE /waitlist/:id': { id: waitlistEntry.id },
  };
}

/** For a GET, `body` is sent as the query. */
function callRoute(caller, route, { id = randomUUID(), body } = {}) {
  const [method, path] = route.split(' ');
  return caller[method.toLowerCase()](path.replace(':id', id), body);
}

test('the table has every registered route', async () => {
  await server.ready();

  expect(registeredRoutes.toSorted()).toEqual(
    Object.values(routesByAccess).flat().toSorted(),
  );
});

test.each(routesByAccess.public)('%s needs no token', async route => {
  expect((await callRoute(anonymous, route)).statusCode).toBeOneOf([200, 400]);
});

test.each([
  ...routesByAccess.client,
  ...routesByAccess.staff,
  ...routesByAccess.admin,
])('%s responds with 401 without a token', async route => {
  expect((await callRoute(anonymous, route)).statusCode).toBe(401);
});

test.each([...routesByAccess.staff, ...routesByAccess.admin])(
  '%s responds with 403 to a client',
  async route => {
    expect((await callRoute(await createClient(), route)).statusCode).toBe(403);
  },
);

test.each(routesByAccess.admin)(
  '%s responds with 403 to staff who are not admins',
  async route => {
    const { staff } = await createBookableStudio();

    expect((await callRoute(staff, route)).statusCode).toBe(403);
  },
);

describe.each(routesByAccess.client)('%s', route => {
  let account, recordRequest;

  beforeEach(async () => {
    account = await createFullAccount();
    recordRequest = buildRecordRequests(account)[route];
  });

  test('gives another client nothing of the account', async () => {
    const response = await callRoute(
      await createClient(),
      route,
      recordRequest,
    );

    expect(response.body).not.toMatch(PERSONAL_TEXT);
    if (recordRequest || route.includes(':id')) {
      expect(response.statusCode).toBe(recordRequest.expectedStatus ?? 404);
    }
  });

  test('gives the account none of the staff’s notes', async () => {
    const response = await callRoute(account.client, route, recordRequest);

    expect(response.statusCode).not.toBeOneOf([404, 500]);
    expect(response.body).not.toContain(STAFF_NOTE);
  });
});
