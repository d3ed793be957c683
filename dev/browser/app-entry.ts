import { AppRegistry, BackHandler } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { forwardAppState } from './devices/app-state';
import { createBrowserDevices } from './devices/browser-devices';

// The simulated phone has no back button. react-native-modal subscribes to it
// regardless, and react-native-web would log an error for every dialog.
BackHandler.addEventListener = () => ({ remove() {} });

forwardAppState();

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { devices: createBrowserDevices() },
});
