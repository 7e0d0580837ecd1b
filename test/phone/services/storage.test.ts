import {createMMKV} from 'react-native-mmkv';

import {createMmkvStorage} from '@/services/storage/mmkvStorage';

// Under Jest, createMMKV returns the library's in-memory instance.
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

test('returns null for a missing key', () => {
  expect(createMmkvStorage().getItem('language')).toBeNull();
});

test('returns the last value without padding', () => {
  const storage = createMmkvStorage();

  storage.setItem('recentAddresses', '["세종대로 110"]');
  storage.setItem('recentAddresses', '[]');

  expect(storage.getItem('recentAddresses')).toBe('[]');
});

test('opens one file for each key', () => {
  const storage = createMmkvStorage();

  storage.setItem('language', '"ko"');
  storage.setItem('isOnboarded', 'true');
  storage.getItem('language');

  expect(jest.mocked(createMMKV).mock.calls).toEqual([[{id: 'language'}], [{id: 'isOnboarded'}]]);
});

test('overwrites every byte of a longer previous value with valid JSON', () => {
  const previousValue = '["서울특별시 중구 세종대로 110"]';
  const storage = createMmkvStorage();
  storage.setItem('recentAddresses', previousValue);
  const file = jest.mocked(createMMKV).mock.results[0]!.value;
  jest.spyOn(file, 'byteSize', 'get').mockReturnValue(Buffer.byteLength(previousValue));
  jest.spyOn(file, 'set');

  storage.setItem('recentAddresses', '[]');

  const [, firstWrite] = file.set.mock.calls[0];
  expect(Buffer.byteLength(firstWrite)).toBeGreaterThanOrEqual(Buffer.byteLength(previousValue));
  expect(JSON.parse(firstWrite)).toEqual([]);
});
