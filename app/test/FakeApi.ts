import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { statusByErrorCode } from '@featherline/contract/errors';
import express from 'express';
import { createAppointmentRouter } from './fakeRoutes/appointments';
import { createAuthRouter } from './fakeRoutes/auth';
import { FakeApiError } from './fakeRoutes/FakeApiError';
import { createNotificationRouter } from './fakeRoutes/notifications';
import { createRewardsRouter } from './fakeRoutes/rewards';
import {
  addMinutes,
  buildAppointment,
  buildService,
  buildStudio,
  buildUser,
  START_TIME,
} from './fixtures';

/** An in-memory server with the main calls of the API. Tests change its fields directly. */
export class FakeApi {
  now = START_TIME;
  studio = buildStudio();
  services = [buildService()];
  staffProfile = { id: randomUUID(), displayName: 'Maya' };
  /** The free slots are given as a list, so the fake repeats no scheduling logic. These are 10:00 and 14:00. */
  slotDays = [
    {
      date: '2027-01-12',
      startTimes: ['2027-01-12T15:00:00.000Z', '2027-01-12T19:00:00.000Z'],
    },
  ];
  users = [];
  usersByToken = new Map();
  codesByIdentifier = new Map();
  appointments = [];
  pushes = [];
  /** Every request received, as `{ route: 'GET /me', query, body }`. */
  requests = [];
  isReachable = true;
  respondersByRoute = new Map();

  async start() {
    const app = express().set('etag', false).use(express.json());
    app.use((request, response, next) =>
      this.receiveRequest(request, response, next),
    );
    app.get('/health', (_request, response) => response.json({ status: 'ok' }));
    app.get('/studio', (_request, response) => response.json(this.studio));
    app.use(createAuthRouter(this));
    app.get('/services', (_request, response) =>
      response.json({ items: this.services }),
    );
    app.get('/services/:id/staff-members', (_request, response) =>
      response.json({ items: [this.staffProfile] }),
    );
    app.use(createAppointmentRouter(this));
    app.use(createRewardsRouter(this));
    app.use(createNotificationRouter(this));
    app.get('/suggestion', (_request, response) =>
      response.json({ suggestion: null }),
    );
    app.get(
      ['/family-members', '/waitlist', '/rewards/history'],
      (_request, response) => response.json({ items: [], nextCursor: null }),
    );
    app.use(request => {
      throw new FakeApiError(
        'not_found',
        `FakeApi has no response for ${request.method} ${request.path}`,
      );
    });
    app.use((error, _request, response, next) =>
      error.body
        ? response.status(statusByErrorCode[error.body.code]).json(error.body)
        : next(error),
    );

    this.httpServer = app.listen(0, '127.0.0.1');
    await once(this.httpServer, 'listening');
    this.url = `http://127.0.0.1:${this.httpServer.address().port}`;
  }

  stop() {
    this.httpServer.close();
    this.httpServer.closeAllConnections();
  }

  async receiveRequest(request, response, next) {
    if (!this.isReachable) {
      return request.socket.destroy();
    }
    const route = `${request.method} ${request.path}`;
    this.requests.push({
      route,
      query: { ...request.query },
      body: request.body,
    });
    response.set('date', new Date(this.now).toUTCString());
    const respond = this.respondersByRoute.get(route);
    return respond ? response.json(await respond(request)) : next();
  }

  /** Sets the response of a route such as `GET /rewards`, as a body or a function of the request. */
  setResponse(route, body) {
    this.respondersByRoute.set(
      route,
      typeof body === 'function' ? body : () => body,
    );
  }

  setError(route, code, message, details) {
    this.setResponse(route, () => {
      throw new FakeApiError(code, message, details);
    });
  }

  listRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  advanceMinutes(minutes) {
    this.now = addMinutes(this.now, minutes);
  }

  addUser(values) {
    const user = buildUser(values);
    this.users.push(user);
    return user;
  }

  issueToken(user) {
    const token = randomUUID();
    this.usersByToken.set(token, user);
    return token;
  }

  addAppointment(values) {
    const appointment = buildAppointment({
      service: this.services[0],
      staffId: this.staffProfile.id,
      ...values,
    });
    this.appointments.push(appointment);
    return appointment;
  }
}
