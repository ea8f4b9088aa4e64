import { Linking } from 'react-native';
import type { SystemLinks } from '../domain/deviceAdapters';

export const nativeSystemLinks: SystemLinks = {
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
