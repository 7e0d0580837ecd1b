import {createMMKV, type MMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from './KeyValueStorage';

/**
 * Stores JSON values so that a replaced value, such as a deleted address, does not stay on disk.
 *
 * MMKV appends each write to its file, and neither `trim` nor `clearAll` erases the old bytes.
 * A file with a single key is the exception: a write that fits in the file (4 KB or more)
 * overwrites it in place. Each key therefore has its own file.
 */
export function createMmkvStorage(): KeyValueStorage {
  const filesByKey = new Map<string, MMKV>();

  function openFile(key: string): MMKV {
    const file = filesByKey.get(key) ?? createMMKV({id: key});
    filesByKey.set(key, file);
    return file;
  }

  return {
    getItem: key => openFile(key).getString(key) ?? null,

    setItem(key, value) {
      const file = openFile(key);
      // The padding overwrites the tail of a longer previous value. It is valid JSON whitespace, so
      // no data is lost if the process is killed between the two writes.
      file.set(key, value + ' '.repeat(file.byteSize));
      file.set(key, value);
    },
  };
}
