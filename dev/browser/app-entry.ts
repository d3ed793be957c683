import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { forwardAppState } from './devices/app-state';
import { createBrowserDevices } from './devices/browser-devices';

forwardAppState();

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { devices: createBrowserDevices() },
});
