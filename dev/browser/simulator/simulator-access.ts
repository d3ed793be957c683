import { useSyncExternalStore } from 'react';
import type { Simulator } from './simulator';
import type { SimulatorState } from './simulator-state';

declare global {
  interface Window {
    simulator: Simulator;
  }
}

/** Works in the app's iframe and in the top window, which is its own parent. */
export function getSimulator(): Simulator {
  return window.parent.simulator;
}

function subscribeToState(listener: () => void): () => void {
  const unsubscribe = getSimulator().subscribe(listener);
  // A relaunch discards the iframe without running effect cleanups.
  window.addEventListener('pagehide', unsubscribe);
  return unsubscribe;
}

/** Calls `listener` when the selected value changes. Returns the unsubscribe function. */
export function subscribeToValue<Value>(
  selectValue: (state: SimulatorState) => Value,
  listener: (value: Value) => void,
): () => void {
  const { getState } = getSimulator();
  let previousValue = selectValue(getState());
  return subscribeToState(() => {
    const value = selectValue(getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}

export function useSimulatorState<Value>(
  selectValue: (state: SimulatorState) => Value,
): Value {
  const { getState } = getSimulator();
  return useSyncExternalStore(subscribeToState, () => selectValue(getState()));
}
