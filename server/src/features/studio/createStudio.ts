import type { CountryCode } from 'libphonenumber-js';
import { type Database, runTransaction } from '../../db/connection';
import { studios } from '../../db/schema/studio';
import { StartupError } from '../../startup';
import { grantAdmin } from '../staffMembers/staffAccounts';

const DEFAULT_CANCELLATION_POLICY =
  'You can cancel or reschedule for free up to 24 hours before your visit. After that, or if you miss a visit, the studio may charge a fee.';
const DEFAULT_LATE_POLICY =
  'Please call us if you’re running late. We may need to shorten or rebook your visit so that the next client starts on time.';

export interface NewStudio {
  name: string;
  timeZone: string;
  country: CountryCode;
  adminEmail: string;
  adminName: string;
}

export async function createStudio(
  db: Database,
  { adminEmail, adminName, ...settings }: NewStudio,
  now: Date,
): Promise<void> {
  await runTransaction(db, async transaction => {
    const { rowCount } = await transaction
      .insert(studios)
      .values({
        ...settings,
        cancellationPolicy: DEFAULT_CANCELLATION_POLICY,
        latePolicy: DEFAULT_LATE_POLICY,
      })
      .onConflictDoNothing();
    if (rowCount === 0) {
      throw new StartupError(
        'The database in DATABASE_URL already has a studio',
      );
    }
    await grantAdmin(
      transaction,
      { email: adminEmail, displayName: adminName },
      now,
    );
  });
}
