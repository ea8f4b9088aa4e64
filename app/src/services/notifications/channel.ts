import notifee, { AndroidImportance } from '@notifee/react-native';

export const CHANNEL_ID = 'visits';

/** Idempotent, and does nothing on iOS. */
export async function createChannel(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Visits',
    description: 'Reminders and changes to your visits',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}
