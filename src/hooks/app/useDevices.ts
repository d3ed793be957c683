import { createContext, useContext } from 'react';
import type { Devices } from '../../services';

export const DevicesContext = createContext<Devices | null>(null);

export function useDevices(): Devices {
  const devices = useContext(DevicesContext);
  if (devices === null) {
    throw new Error('useDevices requires a DevicesContext provider.');
  }
  return devices;
}
