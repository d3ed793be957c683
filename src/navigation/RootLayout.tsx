import { StatusBar } from 'react-native';
import { CrashBoundary } from '../components';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useRecordMaintenance } from '../hooks/useRecordMaintenance';
import { useSettings } from '../hooks/useSettings';
import CrashScreen from '../screens/errors/CrashScreen';
import SaveFailureToast from '../screens/errors/SaveFailureToast';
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
