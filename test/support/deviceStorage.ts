import {createStore} from 'jotai';

import {storageAtom} from '../../src/atoms/storedAtom';

/** Creates the store of one app launch. Pass the same `storedValues` again to simulate a relaunch. */
export function createAppStore(storedValues = new Map<string, string>()) {
  const store = createStore();
  store.set(storageAtom, {
    getItem: key => storedValues.get(key) ?? null,
    setItem: (key, value) => storedValues.set(key, value),
  });
  return store;
}
