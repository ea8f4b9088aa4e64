import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { synchronizeInBackground } from './src/data/deviceSync/synchronizeDevice';
import { registerBackgroundRefresh } from './src/services/backgroundRefresh';
import { getApiUrl } from './src/services/buildSettings';
import { nativeCamera } from './src/services/camera/nativeCamera';
import { nativePhotoLibrary } from './src/services/camera/nativePhotoLibrary';
import { keychainTokenStorage } from './src/services/keychainTokenStorage';
import { nativeCalendar } from './src/services/nativeCalendar';
import { NativeDatePicker } from './src/services/NativeDatePicker';
import { nativeLocation } from './src/services/nativeLocation';
import { nativeSystemLinks } from './src/services/nativeSystemLinks';
import { nativeNotifications } from './src/services/notifications/nativeNotifications';
import { registerNotificationTapHandlers } from './src/services/notifications/taps';
import { getStudioMap } from './src/services/studioMap';

/** @type {import('./src/domain/deviceAdapters').DeviceAdapters} */
const deviceAdapters = {
  apiUrl: getApiUrl(),
  tokenStorage: keychainTokenStorage,
  systemLinks: nativeSystemLinks,
  calendar: nativeCalendar,
  location: nativeLocation,
  notifications: nativeNotifications,
  camera: nativeCamera,
  photoLibrary: nativePhotoLibrary,
  DatePicker: NativeDatePicker,
  StudioMap: getStudioMap(),
};

function PhoneApp() {
  return <App deviceAdapters={deviceAdapters} />;
}

registerNotificationTapHandlers();
registerBackgroundRefresh(() => synchronizeInBackground(deviceAdapters));
AppRegistry.registerComponent(appName, () => PhoneApp);
