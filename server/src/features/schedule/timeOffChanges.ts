import type {
  CreateTimeOffRequest,
  TimeOff,
} from '@featherline/contract/schedule';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { getOnlyRow } from '../../db/rows';
import { timeOffPeriods } from '../../db/schema/studio';
import { requestTask } from '../../jobs/requestTask';
import { runScheduleTransaction } from '../slots/scheduleTransaction';
import { getStaffMember } from '../staffMembers/staffMembers';
import { flagAffectedAppointments } from './affectedAppointments';

export function addTimeOff(
  context: ServerContext,
  timeOff: CreateTimeOffRequest,
): Promise<TimeOff> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const staffName = timeOff.staffId
      ? (await getStaffMember(transaction, timeOff.staffId)).displayName
      : null;
    await flagAffectedAppointments(
      transaction,
      { type: 'time_off', timeOff },
      now,
    );
    const row = getOnlyRow(
      await transaction
        .insert(timeOffPeriods)
        .values({
          ...timeOff,
          startAt: new Date(timeOff.start),
          endAt: new Date(timeOff.end),
        })
        .returning(),
    );
    return {
      ...row,
      staffName,
      start: row.startAt.toISOString(),
      end: row.endAt.toISOString(),
    };
  });
}

export function removeTimeOff(
  context: ServerContext,
  timeOffId: string,
): Promise<void> {
  return runScheduleTransaction(context, async transaction => {
    await transaction
      .delete(timeOffPeriods)
      .where(eq(timeOffPeriods.id, timeOffId));
    await requestTask(transaction, 'alert_waitlist');
  });
}
