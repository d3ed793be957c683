import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createPhoneDevices } from './src/phone/phone-devices';

const devices = createPhoneDevices();

function ReleaseApp() {
  return <App devices={devices} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
