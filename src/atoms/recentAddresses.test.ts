import {createAppStore} from '../../test/support/deviceStorage';
import {addRecentAddressAtom, recentAddressesAtom} from './recentAddresses';

function getLabelsAfterAdding(labels) {
  const store = createAppStore();
  for (const label of labels) store.set(addRecentAddressAtom, {label, lat: 37.5, lng: 127});
  return store.get(recentAddressesAtom).map(address => address.label);
}

test('keeps the five newest addresses, newest first', () => {
  expect(getLabelsAfterAdding(['a', 'b', 'c', 'd', 'e', 'f'])).toEqual(['f', 'e', 'd', 'c', 'b']);
});

test('moves a repeated address to the front', () => {
  expect(getLabelsAfterAdding(['a', 'b', 'a'])).toEqual(['a', 'b']);
});
