import type { Entitlement, Settings } from '../../types';
import type { KeyValueStore } from './storage-port';
import {
  isEntitlement,
  isSettings,
  isStoredPin,
  parseStoredValue,
  type StoredPin,
  type TypeGuard,
} from './validators';

/** The state slices that are each stored as one JSON value in the main store. */
export interface MainValues {
  settings: Settings;
  entitlement: Entitlement;
  pin: StoredPin;
}

type ValueName = keyof MainValues;

export interface LoadedValues {
  /** A value that is absent or unreadable is undefined. */
  values: Partial<MainValues>;
  unreadableValueNames: ValueName[];
}

interface ValueStore {
  loadValues(): LoadedValues;
  /**
   * Writes what changed. Returns false if a write failed; the next call repeats it.
   * An unreadable value is kept until it differs from that of the first call.
   */
  saveValues(values: MainValues): boolean;
}

const VALUE_NAMES: ValueName[] = ['settings', 'entitlement', 'pin'];

export function createValueStore(mainStore: KeyValueStore): ValueStore {
  const savedJson = new Map<ValueName, string>();
  const unreadableNames = new Set<ValueName>();

  function readValue<Value>(name: ValueName, isValid: TypeGuard<Value>) {
    const json = mainStore.getValue(name);
    if (json === undefined) {
      return undefined;
    }
    const value = parseStoredValue(json, isValid);
    if (value === undefined) {
      unreadableNames.add(name);
    }
    savedJson.set(name, json);
    return value;
  }

  return {
    loadValues() {
      const values = {
        settings: readValue('settings', isSettings),
        entitlement: readValue('entitlement', isEntitlement),
        pin: readValue('pin', isStoredPin),
      };
      return { values, unreadableValueNames: [...unreadableNames] };
    },

    saveValues(values) {
      unreadableNames.forEach(name =>
        savedJson.set(name, JSON.stringify(values[name])),
      );
      unreadableNames.clear();
      try {
        for (const name of VALUE_NAMES) {
          const json = JSON.stringify(values[name]);
          if (json !== savedJson.get(name)) {
            mainStore.setValue(name, json);
            savedJson.set(name, json);
          }
        }
        return true;
      } catch {
        return false;
      }
    },
  };
}
