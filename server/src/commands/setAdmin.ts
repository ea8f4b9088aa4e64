import { emailSchema } from '@featherline/contract/common';
import { z } from 'zod';
import { systemClock } from '../clock';
import { runTransaction } from '../db/connection';
import { studios } from '../db/schema/studio';
import { grantAdmin } from '../features/staffMembers/staffAccounts';
import { StartupError } from '../startup';
import { runCommand } from './runCommand';

await runCommand(z.object({ email: emailSchema }), async (db, { email }) => {
  if ((await db.$count(studios)) === 0) {
    throw new StartupError(
      'The database in DATABASE_URL has no studio; run create-studio first',
    );
  }
  await runTransaction(db, transaction =>
    grantAdmin(transaction, { email }, systemClock.getTime()),
  );
  console.log(`${email} is now an admin.`);
});
