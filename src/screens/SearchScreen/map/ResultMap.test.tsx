import {fireEvent, render, screen} from '@testing-library/react-native';

import {App} from '@/App';
import type {Services} from '@/services/Services';

import {buildSearchResult} from '../../../../test/support/searchResults';

const RESULT = buildSearchResult();

const servicesWithoutMap = {
  MapView: null,
  api: {
    searchKindergartens: async () => ({
      kindergartens: [RESULT],
      effectiveRadiusKm: 1,
      dataTerm: '2026-1',
    }),
  },
  location: {
    requestPermission: async () => 'granted',
    getPosition: async () => ({
      status: 'located',
      coordinates: {lat: 37.5665, lng: 126.978},
      accuracyM: 10,
    }),
  },
  connectivity: {subscribe: () => jest.fn()},
  storage: {getItem: () => null, setItem: jest.fn()},
} as unknown as Services;

beforeEach(async () => {
  jest.useFakeTimers();
  render(<App services={servicesWithoutMap} />);
  fireEvent.press(await screen.findByRole('button', {name: 'Use my location'}));
  await screen.findByText(RESULT.name);
  fireEvent.press(screen.getByRole('button', {name: 'Map'}));
});

test('a build without a Maps key explains the missing map', () => {
  expect(screen.getByText("The map isn't available in this version")).toBeOnTheScreen();
});

test('the explanation leads back to the list', async () => {
  fireEvent.press(screen.getByRole('button', {name: 'Show the list'}));

  expect(await screen.findByText(RESULT.name)).toBeOnTheScreen();
});
