import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDevices, useSettings } from '../hooks';
import {
  FirstLaunchScreen,
  HistoryScreen,
  IncidentFormScreen,
  IncidentsScreen,
  PaywallScreen,
  ScanDetailScreen,
  ScanScreen,
  SettingsScreen,
} from '../screens';
import { navigationThemes } from '../themes';
import type { RouteParams } from '../types';

const Stack = createNativeStackNavigator<RouteParams>();

export default function RootNavigator() {
  const { hideSplash } = useDevices();
  const { appearance, disclaimerAcceptedAt } = useSettings();
  return (
    <NavigationContainer
      theme={navigationThemes[appearance]}
      onReady={hideSplash}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
      >
        {disclaimerAcceptedAt === null ? (
          <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
        ) : (
          <>
            <Stack.Screen name="Scan" component={ScanScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="ScanDetail" component={ScanDetailScreen} />
            <Stack.Screen name="Incidents" component={IncidentsScreen} />
            <Stack.Screen name="IncidentForm" component={IncidentFormScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
