import { addMilliseconds, DAY_MS } from '@featherline/contract/time/durations';
import type { Transaction } from '../../server/src/db/connection';
import { patchTests } from '../../server/src/db/schema/personRecords';
import { getPatchTestExpiry } from '../../server/src/features/patchTests/patchTests';
import type { DemoAppointment } from './appointments';
import { DEMO_TIME_ZONE } from './seedStudio';

/** Gives a valid patch test to most of the clients who need one, so that the others are flagged. */
export async function seedPatchTests(
  transaction: Transaction,
  demoAppointments: DemoAppointment[],
  now: Date,
): Promise<void> {
  const ownerIds = new Set(
    demoAppointments
      .filter(({ service }) => service.requiresPatchTest)
      .map(({ ownerId }) => ownerId),
  );
  const testedAt = addMilliseconds(now, -40 * DAY_MS);
  const validUntil = getPatchTestExpiry(testedAt, DEMO_TIME_ZONE);

  await transaction.insert(patchTests).values(
    [...ownerIds]
      .filter((_, index) => index % 4 !== 0)
      .map(ownerId => ({
        ownerId,
        testedAt,
        validUntil,
        result: 'passed' as const,
      })),
  );
}
