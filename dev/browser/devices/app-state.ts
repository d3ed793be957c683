import { subscribeToValue } from '../simulator/simulator-access';

/** Drives the document's visibility, from which react-native-web derives `AppState`. */
export function forwardAppState(): void {
  subscribeToValue(
    state => state.isInBackground,
    isInBackground => {
      if (isInBackground) {
        Object.defineProperty(document, 'visibilityState', {
          value: 'hidden',
          configurable: true,
        });
      } else {
        Reflect.deleteProperty(document, 'visibilityState');
      }
      document.dispatchEvent(new Event('visibilitychange'));
    },
  );
}
