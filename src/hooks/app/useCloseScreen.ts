import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

/**
 * `closeScreen` goes back once, however often it is called. It does so after a
 * render with `isClosing` true, in which `usePreventRemove` can be disabled.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  const closeScreen = useCallback(() => setIsClosing(true), []);
  return { isClosing, closeScreen };
}
