/**
 * A fake of react-native-nitro-modules that holds MMKV's native objects, with
 * the failure behavior of its C++ core.
 */

/** The state of the fake disk. Tests read and set it. */
export const nativeMmkv = {};

export function resetNativeMmkv() {
  Object.assign(nativeMmkv, {
    files: new Map(),
    isDiskFull: false,
    canDeleteFiles: true,
    useAfterFreeCount: 0,
  });
}

function createInstance(config) {
  const file = nativeMmkv.files.get(config.id) ?? {
    config,
    values: new Map(),
    isMapped: !nativeMmkv.isDiskFull,
  };
  nativeMmkv.files.set(config.id, file);

  function getValues() {
    if (nativeMmkv.files.get(config.id) !== file) {
      nativeMmkv.useAfterFreeCount += 1;
    }
    return file.values;
  }

  const canWrite = () => file.isMapped && !nativeMmkv.isDiskFull;

  return {
    get byteSize() {
      return [...getValues().values()].join('').length;
    },
    getAllKeys: () => [...getValues().keys()],
    getString: key => getValues().get(key),
    contains: key => getValues().has(key),
    set(key, value) {
      if (!canWrite()) {
        throw new Error(`Failed to set value for key "${key}"!`);
      }
      getValues().set(key, value);
    },
    remove: key => canWrite() && getValues().delete(key),
    trim() {
      getValues();
      file.isMapped ||= !nativeMmkv.isDiskFull;
    },
    checkContentChanged: getValues,
  };
}

const HYBRID_OBJECTS = {
  MMKVFactory: {
    initializeMMKV() {},
    createMMKV: createInstance,
    existsMMKV: id => nativeMmkv.files.has(id),
    deleteMMKV(id) {
      const hadFile = nativeMmkv.files.has(id);
      if (nativeMmkv.canDeleteFiles) {
        nativeMmkv.files.delete(id);
      }
      return hadFile;
    },
  },
  MMKVPlatformContext: {
    getBaseDirectory: () => 'mmkv',
    getAppGroupDirectory: () => undefined,
  },
};

export const NitroModules = {
  createHybridObject: name => HYBRID_OBJECTS[name],
};
