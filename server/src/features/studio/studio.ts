import type { Studio, UpdateStudioRequest } from '@featherline/contract/studio';
import { and, count, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { defineQuery } from '../../db/connection';
import {
  services,
  staffMembers,
  staffServices,
  studios,
} from '../../db/schema/studio';
import { parsePhoneNumber } from '../auth/identifiers';
import { listTimeOff } from '../schedule/timeOff';
import { mergeShifts } from './openingHours';
import { getStudioSettings } from './settings';

const selectActiveStaffHours = defineQuery(db =>
  db
    .select({
      weeklyHours: staffMembers.weeklyHours,
      activeServiceCount: count(services.id),
    })
    .from(staffMembers)
    .leftJoin(staffServices, eq(staffServices.staffId, staffMembers.id))
    .leftJoin(
      services,
      and(eq(services.id, staffServices.serviceId), services.active),
    )
    .where(eq(staffMembers.active, true))
    .groupBy(staffMembers.id)
    .prepare('select_active_staff_hours'),
);

export async function getStudio({
  db,
  clock,
  smsSender,
}: ServerContext): Promise<Studio> {
  const [settings, activeStaff, timeOff] = await Promise.all([
    getStudioSettings(db),
    selectActiveStaffHours(db).execute(),
    listTimeOff(db, clock.getTime()),
  ]);
  return {
    ...settings,
    openingHours: mergeShifts(
      activeStaff.flatMap(staffMember => staffMember.weeklyHours),
    ),
    closures: timeOff.filter(period => period.staffId === null),
    bookingOpen: activeStaff.some(
      staffMember =>
        staffMember.activeServiceCount > 0 &&
        staffMember.weeklyHours.length > 0,
    ),
    signInChannels: smsSender ? ['email', 'phone'] : ['email'],
  };
}

export async function updateStudio(
  context: ServerContext,
  changes: UpdateStudioRequest,
): Promise<Studio> {
  const { db, clock } = context;
  const { country } = await getStudioSettings(db);
  await db.update(studios).set({
    ...changes,
    phone: changes.phone && parsePhoneNumber(changes.phone, country),
    updatedAt: clock.getTime(),
  });
  return getStudio(context);
}
