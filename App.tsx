import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { DevicesContext } from './src/hooks';
import './src/i18n';
import RootLayout from './src/navigation/RootLayout';
import { createStore } from './src/redux';
import type { Devices } from './src/services';

interface AppProps {
  devices: Devices;
}

export default function App({ devices }: AppProps) {
  const [{ store, persistor }] = useState(() => createStore(devices));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DevicesContext value={devices}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <RootLayout />
            </PersistGate>
          </Provider>
        </DevicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
