import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { getApiUrl } from './src/services/buildSettings';
import { keychainTokenStorage } from './src/services/keychainTokenStorage';
import { NativeDatePicker } from './src/services/NativeDatePicker';
import { nativeLocation } from './src/services/nativeLocation';
import { nativeSystemLinks } from './src/services/nativeSystemLinks';

/** @type {import('./src/domain/deviceAdapters').DeviceAdapters} */
const deviceAdapters = {
  apiUrl: getApiUrl(),
  tokenStorage: keychainTokenStorage,
  systemLinks: nativeSystemLinks,
  location: nativeLocation,
  DatePicker: NativeDatePicker,
};

function PhoneApp() {
  return <App deviceAdapters={deviceAdapters} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
