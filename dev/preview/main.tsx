import { AppRegistry } from 'react-native';
import { App } from '../../app/src/App';
import { createFakeDeviceAdapters } from '../devices/createFakeDeviceAdapters';

/** Set by settings.js. */
declare const apiUrl: string;

const deviceAdapters = createFakeDeviceAdapters(apiUrl);

// The preview page and the end-to-end tests inspect and control the fakes.
Object.assign(globalThis, { deviceAdapters });

function PreviewApp(): React.JSX.Element {
  return <App deviceAdapters={deviceAdapters} />;
}

AppRegistry.registerComponent('Featherline', () => PreviewApp);
AppRegistry.runApplication('Featherline', {
  rootTag: document.getElementById('root'),
});
