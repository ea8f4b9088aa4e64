import { sql } from 'drizzle-orm';
import type { Transaction } from '../db/connection';

export type TaskName =
  | 'alert_waitlist'
  | 'award_birthday_points'
  | 'delete_expired_records'
  | 'deliver_messages'
  | 'send_reminders';

/** Runs a task as soon as the transaction commits, instead of at its next minute. The job key merges repeated requests. */
export async function requestTask(
  transaction: Transaction,
  taskName: TaskName,
): Promise<void> {
  await transaction.execute(
    sql`select from graphile_worker.add_job(${taskName}, job_key => ${taskName}, max_attempts => 1)`,
  );
}
