import { StatusBar } from 'react-native';
import { CrashBoundary } from '../components';
import {
  useEntitlementSync,
  useRecordMaintenance,
  useSettings,
} from '../hooks';
import { CrashScreen, SaveFailureToast } from '../screens';
import { AppearanceContext } from '../themes';
import RootNavigator from './RootNavigator';

/** What surrounds every screen once the stored state has loaded. */
export default function RootLayout() {
  const { appearance } = useSettings();
  useRecordMaintenance();
  useEntitlementSync();
  return (
    <AppearanceContext value={appearance}>
      <StatusBar
        barStyle={appearance === 'dark' ? 'light-content' : 'dark-content'}
      />
      <CrashBoundary
        renderFallback={remountChildren => (
          <CrashScreen onRestart={remountChildren} />
        )}
      >
        <RootNavigator />
      </CrashBoundary>
      <SaveFailureToast />
    </AppearanceContext>
  );
}
