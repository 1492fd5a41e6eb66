const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024;

/** The device's disk. It is global, so that it survives the module reset of a simulated restart. */
export const disk = (globalThis.fakeDisk ??= {});

export const resetDisk = (entries = {}) =>
  Object.assign(disk, {
    entries: { ...entries },
    capacityBytes: Infinity,
    /** Called before each key is read. It may throw. */
    beforeRead: () => undefined,
    /** Called before each key is written or removed. It may throw. */
    beforeChange: () => undefined,
  });

if (!disk.entries) resetDisk();

const setItem = async (key, value) => {
  disk.beforeChange(key);
  const usedBytes = Object.values(disk.entries).reduce((total, text) => total + text.length, 0);
  if (usedBytes + value.length > disk.capacityBytes) throw new Error('database or disk is full');
  // Native code stores UTF-8, which destroys half of a surrogate pair.
  disk.entries[key] = Buffer.from(value).toString();
};

/** AsyncStorage with Android's limits. Batch operations are not atomic, as on iOS. */
export const fakeAsyncStorage = {
  getItem: async (key) => {
    disk.beforeRead(key);
    const value = disk.entries[key] ?? null;
    if (Buffer.byteLength(value ?? '') > ANDROID_MAX_READ_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  },
  getAllKeys: async () => Object.keys(disk.entries),
  setItem,
  multiSet: async (pairs) => {
    for (const [key, value] of pairs) await setItem(key, value);
  },
  multiRemove: async (keys) => {
    for (const key of keys) {
      disk.beforeChange(key);
      delete disk.entries[key];
    }
  },
};
