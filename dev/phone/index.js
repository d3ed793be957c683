// The entry point of debug builds. MainApplication.kt and AppDelegate.swift name it.
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createPhoneDevices } from '../../src/phone/phone-devices';
import { createFakeBilling } from '../fakes/fake-billing';

const phoneDevices = createPhoneDevices();
const devices = {
  ...phoneDevices,
  billing: createFakeBilling(phoneDevices.clock),
};

function DebugApp() {
  return <App devices={devices} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
