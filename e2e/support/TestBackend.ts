import { randomUUID } from 'node:crypto';
import { createDatabase, dropDatabase } from '../../dev/database';
import { seedDemo } from '../../dev/demo/seedDemo';
import { testLogins } from '../../dev/demo/testLogins';
import { AdjustableClock } from '../../dev/server/AdjustableClock';
import { Outbox } from '../../dev/server/Outbox';
import { startDevApi } from '../../dev/server/startDevApi';
import { connectDatabase } from '../../server/src/db/connection';
import { createStudio } from '../../server/src/features/studio/createStudio';
import { createLogger } from '../../server/src/logger';
import { migrateDatabase } from '../../server/src/migrate';
import {
  parseStudioTime,
  STUDIO_TIME_ZONE,
} from '../../server/test/studioTime';

/** A Tuesday. The browser keeps its real clock, so the tests also show that the app follows the server's. */
const START_TIME = '2027-02-02 08:00';

/** The real server on its own database, for one test. */
export class TestBackend {
  databaseName = `featherline_e2e_${randomUUID()}`;
  outbox = new Outbox();

  async start({ isDemoStudio }) {
    const clock = new AdjustableClock();
    clock.setTime(new Date(parseStudioTime(START_TIME)));
    this.db = connectDatabase(
      await createDatabase(this.databaseName),
      createLogger('silent'),
    );
    if (isDemoStudio) {
      await seedDemo(this.db, clock.getTime());
    } else {
      await migrateDatabase(this.db);
      await createStudio(
        this.db,
        {
          name: 'Arch Studio',
          timeZone: STUDIO_TIME_ZONE,
          country: 'US',
          adminEmail: testLogins.owner.email,
          adminName: 'Olivia',
        },
        clock.getTime(),
      );
    }
    this.api = await startDevApi({
      db: this.db,
      clock,
      outbox: this.outbox,
      host: '127.0.0.1',
      port: 0,
    });
    this.url = `http://127.0.0.1:${this.api.port}`;
  }

  async stop() {
    await this.api.close();
    await this.db.$client.end();
    await dropDatabase(this.databaseName);
  }

  setTime(localTime) {
    return this.api.setTime(new Date(parseStudioTime(localTime)));
  }

  readLatestCode(recipient) {
    return this.outbox.entries
      .find(entry => entry.to === recipient && /^\d{6}/.test(entry.subject))
      .subject.slice(0, 6);
  }

  async sendRequest(token, method, path, body) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${path} responded with ${response.status}: ${text}`,
      );
    }
    return text && JSON.parse(text);
  }

  /** Signs in through the API, and returns the account with methods that arrange test data. */
  async signIn(identifier) {
    await this.sendRequest(null, 'POST', '/auth/code', { identifier });
    const { token, user } = await this.sendRequest(
      null,
      'POST',
      '/auth/verify',
      { identifier, code: this.readLatestCode(identifier) },
    );
    const sendRequest = (method, path, body) =>
      this.sendRequest(token, method, path, body);

    async function findService(serviceName) {
      const { items } = await sendRequest('GET', '/services');
      return items.find(service => service.name === serviceName);
    }

    async function bookAppointment(serviceName, localStart, fields) {
      const service = await findService(serviceName);
      const hold = await sendRequest('POST', '/appointments/hold', {
        serviceId: service.id,
        start: parseStudioTime(localStart),
        ...fields,
      });
      return sendRequest('POST', `/appointments/${hold.id}/confirm`);
    }

    return { ...user, token, sendRequest, findService, bookAppointment };
  }

  async createClient(firstName = 'Eva', profile = {}) {
    const client = await this.signIn(`${firstName.toLowerCase()}@example.com`);
    await client.sendRequest('PATCH', '/me', {
      firstName,
      lastName: 'Stone',
      phone: '646 555 0123',
      ...profile,
    });
    return client;
  }

  /** Gives an empty studio a $60, 60-minute service that its owner offers from 09:00 to 17:00 every day. */
  async openStudio(serviceFields) {
    const owner = await this.signIn(testLogins.owner.email);
    await owner.sendRequest('PATCH', '/me', {
      firstName: 'Olivia',
      lastName: 'Hart',
      phone: '646 555 0100',
    });
    await owner.sendRequest('PATCH', '/staff/studio', {
      address: '12 Main St, Albany, NY',
      phone: '518 555 0100',
    });
    const service = await owner.sendRequest('POST', '/staff/services', {
      name: 'Brow Shape',
      category: 'brow',
      durationMin: 60,
      priceCents: 6000,
      ...serviceFields,
    });
    const [staffMember] = (await owner.sendRequest('GET', '/staff/members'))
      .items;
    await owner.sendRequest('PATCH', `/staff/members/${staffMember.id}`, {
      serviceIds: [service.id],
      weeklyHours: [0, 1, 2, 3, 4, 5, 6].map(day => ({
        day,
        start: '09:00',
        end: '17:00',
      })),
    });
    function bookAsStaff(client, localStart) {
      return owner.sendRequest('POST', '/staff/appointments', {
        ownerId: client.id,
        serviceId: service.id,
        staffId: staffMember.id,
        start: parseStudioTime(localStart),
      });
    }

    async function createCompletedAppointment(client, localStart) {
      const { id } = await bookAsStaff(client, localStart);
      return owner.sendRequest('POST', `/staff/appointments/${id}/complete`);
    }

    return {
      owner,
      service,
      staffMember,
      bookAsStaff,
      createCompletedAppointment,
    };
  }
}
