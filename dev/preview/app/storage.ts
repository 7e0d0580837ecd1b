import type {KeyValueStorage} from '@/services/storage/KeyValueStorage';

import {APP_STORAGE_PREFIX} from '../deviceState';

export const storage: KeyValueStorage = {
  getItem: key => localStorage.getItem(APP_STORAGE_PREFIX + key),
  setItem: (key, value) => localStorage.setItem(APP_STORAGE_PREFIX + key, value),
};

export function clearAppStorage(): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(APP_STORAGE_PREFIX)) localStorage.removeItem(key);
  }
}
