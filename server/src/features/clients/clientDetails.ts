import type { ClientDetails } from '@featherline/contract/clients';
import { formatFullName } from '@featherline/contract/formatting/text';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { type Database, defineQuery } from '../../db/connection';
import { users } from '../../db/schema/accounts';
import { appointments } from '../../db/schema/appointments';
import { requireRecord } from '../../http/ApiError';
import { listFamilyMembers } from '../family/familyMembers';
import { listPatchTests } from '../patchTests/patchTests';
import { getTier } from '../rewards/pointsRules';
import { getPointsTotals } from '../rewards/pointsTotals';
import { clientColumns } from './clientSearch';
import { listStaffNotes } from './staffNotes';

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

const selectClient = defineQuery(db =>
  db
    .select({
      ...clientColumns,
      birthday: users.birthday,
      completedCount: countWhere(eq(appointments.status, 'completed')),
      noShowCount: countWhere(eq(appointments.status, 'no_show')),
      lateCancellationCount: countWhere(
        and(
          appointments.lateCancellation,
          eq(appointments.cancelledBy, 'client'),
        ),
      ),
    })
    .from(users)
    .leftJoin(appointments, eq(appointments.ownerId, users.id))
    .where(eq(users.id, sql.placeholder('clientId')))
    .groupBy(users.id)
    .prepare('select_client'),
);

export async function getClientDetails(
  db: Database,
  clientId: string,
): Promise<ClientDetails> {
  const [[row], totals, family, notes, accountPatchTests] = await Promise.all([
    selectClient(db).execute({ clientId }),
    getPointsTotals(db, clientId),
    listFamilyMembers(db, clientId),
    listStaffNotes(db, clientId),
    listPatchTests(db, clientId),
  ]);
  const client = requireRecord(row, 'client');

  return {
    ...client,
    points: totals.points,
    tier: getTier(totals.lifetimePoints),
    persons: [{ ...client, relation: null }, ...family].map(person => ({
      id: person.id,
      name: formatFullName(person),
      relation: person.relation,
      birthday: person.birthday,
      patchTests: accountPatchTests.filter(
        patchTest => patchTest.personId === person.id,
      ),
      staffNote: notes.find(note => note.personId === person.id)?.text ?? '',
    })),
  };
}
