import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useIsForeground } from '../app/useIsForeground';
import { useIsPinSet } from './usePin';

/** With a PIN set, the screen starts locked, and locks whenever it is not visible. */
export function useSettingsLock() {
  const isPinSet = useIsPinSet();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [isLocked, setIsLocked] = useState(isPinSet);

  const isVisible = isFocused && isForeground;
  if (isPinSet && !isVisible && !isLocked) {
    setIsLocked(true);
  }

  return {
    isLocked: isPinSet && isLocked,
    unlockSettings: () => setIsLocked(false),
  };
}
