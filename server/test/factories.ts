import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { familyMembers, users } from '../src/db/schema/accounts';
import {
  services,
  staffMembers,
  staffServices,
  timeOffPeriods,
} from '../src/db/schema/studio';
import { issueToken } from '../src/features/auth/tokens';
import { readSuccessBody } from './responses';
import { parseStudioTime } from './studioTime';
import { ADMIN_EMAIL, context, createCaller, db } from './testServer';

/** Returns `user` with the request methods of a new token. */
export async function signInUser(user) {
  const token = await issueToken(db, user.id, context.clock.getTime());
  return { ...user, token, ...createCaller(token) };
}

export async function createClient(values) {
  const now = context.clock.getTime();
  const [user] = await db
    .insert(users)
    .values({
      firstName: 'Ana',
      lastName: 'Silva',
      email: `${randomUUID()}@example.com`,
      profileComplete: true,
      claimedAt: now,
      createdAt: now,
      ...values,
    })
    .returning();
  return signInUser(user);
}

export async function registerDevice(caller) {
  return readSuccessBody(await caller.post('/devices')).pushToken;
}

export async function signInAdmin() {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.email, ADMIN_EMAIL));
  return signInUser(user);
}

export async function createFamilyMember(client, values) {
  const [familyMember] = await db
    .insert(familyMembers)
    .values({
      ownerId: client.id,
      firstName: 'Lia',
      lastName: 'Silva',
      relation: 'child',
      ...values,
    })
    .returning();
  return familyMember;
}

/** By default, a 60-minute brow service for $60. */
export async function createService(values) {
  const [service] = await db
    .insert(services)
    .values({
      name: 'Brow Shaping',
      category: 'brow',
      durationMin: 60,
      priceCents: 6000,
      ...values,
    })
    .returning();
  return service;
}

export function buildDailyShifts(start, end) {
  return [0, 1, 2, 3, 4, 5, 6].map(day => ({ day, start, end }));
}

/** By default, a staff member who works 09:00 to 17:00 every day. `user` is their signed-in account. */
export async function createStaffMember(service, values) {
  const user = await createClient({ firstName: 'Maya', lastName: 'Chen' });
  const [staffMember] = await db
    .insert(staffMembers)
    .values({
      userId: user.id,
      displayName: 'Maya',
      weeklyHours: buildDailyShifts('09:00', '17:00'),
      ...values,
    })
    .returning();
  await db
    .insert(staffServices)
    .values({ staffId: staffMember.id, serviceId: service.id });
  return { ...staffMember, user };
}

/** Without `staffId`, the period is a closure. */
export async function createTimeOff(start, end, staffId) {
  const [period] = await db
    .insert(timeOffPeriods)
    .values({
      staffId,
      startAt: new Date(parseStudioTime(start)),
      endAt: new Date(parseStudioTime(end)),
    })
    .returning();
  return period;
}

/** One service, one staff member who offers it, and one client. */
export async function createBookableStudio(serviceValues) {
  const service = await createService(serviceValues);
  const staffMember = await createStaffMember(service);
  return {
    service,
    staffMember,
    staff: staffMember.user,
    client: await createClient(),
  };
}
