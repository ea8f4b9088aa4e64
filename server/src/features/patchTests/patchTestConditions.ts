import {
  PATCH_TEST_WAIT_HOURS,
  type PatchTestStatus,
} from '@featherline/contract/patchTests';
import { type Placeholder, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { appointments } from '../../db/schema/appointments';
import { patchTests } from '../../db/schema/personRecords';
import { services } from '../../db/schema/studio';
import { isBooked, isHeld } from '../appointments/appointmentSql';

// These expressions need `services` in the query.

/** Whether the service needs a patch test and the person's latest result is a reaction. */
export function hasBlockingReaction(personId: PgColumn | Placeholder): SQL {
  return sql`(${services.requiresPatchTest} and (
    select latest.result = 'reaction' from ${patchTests} latest
    where latest.person_id = ${personId}
    order by latest.tested_at desc, latest.result = 'reaction' desc limit 1
  ) is true)`;
}

/** A pass counts only if no reaction was recorded at or after it. */
const hasValidPass = sql`exists (
  select from ${patchTests} pass
  where pass.person_id = ${appointments.personId}
    and pass.result = 'passed'
    and ${appointments.startAt} >= pass.tested_at + make_interval(hours => ${PATCH_TEST_WAIT_HOURS})
    and ${appointments.startAt} <= pass.valid_until
    and not exists (
      select from ${patchTests} reaction
      where reaction.person_id = pass.person_id and reaction.result = 'reaction' and reaction.tested_at >= pass.tested_at
    )
)`;

export const patchTestStatus = sql<PatchTestStatus>`case
  when not (${services.requiresPatchTest} and (${isHeld} or ${isBooked})) then 'not_required'
  when ${hasBlockingReaction(appointments.personId)} then 'reaction'
  when ${hasValidPass} then 'valid'
  else 'required'
end`;
