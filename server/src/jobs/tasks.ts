import type { ServerContext } from '../context';
import { deliverQueuedMessages } from '../features/notifications/deliverMessages';
import { sendDueReminders } from '../features/notifications/sendReminders';
import { awardBirthdayPoints } from '../features/rewards/birthdayPoints';
import { alertWaitlist } from '../features/waitlist/alerts';
import { deleteExpiredRecords } from './deleteExpiredRecords';
import type { TaskName } from './requestTask';

/**
 * Each task runs every minute and finds its own work in the database, under row
 * locks. A run that fails or is killed therefore loses nothing.
 */
export const tasks: Record<
  TaskName,
  (context: ServerContext) => Promise<void>
> = {
  delete_expired_records: deleteExpiredRecords,
  award_birthday_points: awardBirthdayPoints,
  send_reminders: sendDueReminders,
  alert_waitlist: alertWaitlist,
  deliver_messages: deliverQueuedMessages,
};
