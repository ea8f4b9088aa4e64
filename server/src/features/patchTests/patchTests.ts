import {
  PATCH_TEST_VALID_MONTHS,
  type PatchTest,
  type RecordPatchTestRequest,
} from '@featherline/contract/patchTests';
import { and, desc, eq, sql } from 'drizzle-orm';
import moment from 'moment-timezone';
import type { ServerContext } from '../../context';
import {
  defineQuery,
  type Executor,
  runTransaction,
} from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { patchTests } from '../../db/schema/personRecords';
import { services } from '../../db/schema/studio';
import { ApiError } from '../../http/ApiError';
import { lockAccount } from '../account/lockAccount';
import { resolveFamilyMemberId } from '../family/familyMembers';
import { getStudioSettings } from '../studio/settings';
import { hasBlockingReaction } from './patchTestConditions';

const selectBlockedService = defineQuery(db =>
  db
    .select({ name: services.name })
    .from(services)
    .where(
      and(
        eq(services.id, sql.placeholder('serviceId')),
        hasBlockingReaction(sql.placeholder('personId')),
      ),
    )
    .prepare('select_blocked_service'),
);

export async function assertNoPatchTestReaction(
  db: Executor,
  personId: string,
  serviceId: string,
): Promise<void> {
  const [blockedService] = await selectBlockedService(db).execute({
    personId,
    serviceId,
  });
  if (blockedService) {
    throw new ApiError(
      'patch_test_reaction',
      `${blockedService.name} can’t be booked online after a reaction to a patch test. Please call the studio.`,
    );
  }
}

function serializePatchTest(row: typeof patchTests.$inferSelect): PatchTest {
  return { ...row, testedAt: row.testedAt.toISOString() };
}

const selectPatchTests = defineQuery(db =>
  db
    .select()
    .from(patchTests)
    .where(eq(patchTests.ownerId, sql.placeholder('ownerId')))
    .orderBy(desc(patchTests.testedAt))
    .prepare('select_patch_tests'),
);

export async function listPatchTests(
  db: Executor,
  ownerId: string,
): Promise<PatchTest[]> {
  return (await selectPatchTests(db).execute({ ownerId })).map(
    serializePatchTest,
  );
}

export function getPatchTestExpiry(testedAt: Date, timeZone: string): Date {
  return moment
    .tz(testedAt, timeZone)
    .add(PATCH_TEST_VALID_MONTHS, 'months')
    .toDate();
}

export function recordPatchTest(
  { db, clock }: ServerContext,
  ownerId: string,
  request: RecordPatchTestRequest,
): Promise<PatchTest> {
  return runTransaction(db, async transaction => {
    const testedAt = new Date(request.testedAt);
    if (testedAt > clock.getTime()) {
      throw new ApiError(
        'invalid_input',
        'A patch test can’t be in the future',
        { field: 'testedAt' },
      );
    }
    await lockAccount(transaction, ownerId);
    const familyMemberId = await resolveFamilyMemberId(
      transaction,
      ownerId,
      request.personId,
    );
    const { timeZone } = await getStudioSettings(transaction);
    const validUntil = getPatchTestExpiry(testedAt, timeZone);

    return serializePatchTest(
      getOnlyRow(
        await transaction
          .insert(patchTests)
          .values({
            ownerId,
            familyMemberId,
            testedAt,
            validUntil,
            result: request.result,
          })
          .returning(),
      ),
    );
  });
}

export async function deletePatchTest(
  db: Executor,
  patchTestId: string,
): Promise<void> {
  await db.delete(patchTests).where(eq(patchTests.id, patchTestId));
}
