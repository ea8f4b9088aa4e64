import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { CHANNEL_ID } from './channel';

export async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  // Android lets the client turn the channel off while the app stays authorized.
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

export async function requestPermission(): Promise<boolean> {
  await notifee.requestPermission();
  return hasPermission();
}
