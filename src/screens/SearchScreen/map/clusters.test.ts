import fc from 'fast-check';

import {convertToDegrees} from '@naranhi/core/rules/distance';

import {buildSearchResult} from '../../../../test/support/searchResults';
import {
  type Cluster,
  type ClusterIndex,
  createClusterIndex,
  getExpansionRegion,
  listClusterResults,
  listVisibleFeatures,
} from './clusters';
import {createRegionAroundCircle, type Viewport} from './region';

const CENTRE = {lat: 37.5665, lng: 126.978};
const VIEWPORT: Viewport = {region: createRegionAroundCircle(CENTRE, 1000), width: 390};

function buildResultAt(id: string, eastM: number, northM = 0) {
  return buildSearchResult({
    id,
    lat: CENTRE.lat + convertToDegrees(northM, CENTRE.lat).lat,
    lng: CENTRE.lng + convertToDegrees(eastM, CENTRE.lat).lng,
  });
}

/** Taps the cluster that holds `id` until it is a pin or a row in the shared-point sheet. */
function isReachable(index: ClusterIndex, id: string, viewport: Viewport): boolean {
  return listVisibleFeatures(index, viewport).some(feature => {
    if (feature.kind === 'pin') return feature.result.id === id;
    if (!listClusterResults(index, feature).some(result => result.id === id)) return false;
    const region = getExpansionRegion(index, feature, viewport);
    return region === null || isReachable(index, id, {...viewport, region});
  });
}

test('groups neighbours and leaves a distant kindergarten as a pin', () => {
  const index = createClusterIndex([
    buildResultAt('K1', 0),
    buildResultAt('K2', 100),
    buildResultAt('K3', 900),
  ]);

  expect(listVisibleFeatures(index, VIEWPORT)).toMatchObject([
    {kind: 'cluster', size: 2},
    {kind: 'pin', result: {id: 'K3'}},
  ]);
});

test('omits kindergartens far outside the viewport', () => {
  const index = createClusterIndex([buildResultAt('inside', 900), buildResultAt('outside', 3000)]);

  expect(listVisibleFeatures(index, VIEWPORT)).toMatchObject([{result: {id: 'inside'}}]);
});

test('a cluster splits in its expansion region', () => {
  const index = createClusterIndex([buildResultAt('K1', 0), buildResultAt('K2', 100)]);
  const cluster = listVisibleFeatures(index, VIEWPORT)[0] as Cluster;

  const region = getExpansionRegion(index, cluster, VIEWPORT)!;

  expect(listVisibleFeatures(index, {...VIEWPORT, region})).toMatchObject([
    {kind: 'pin'},
    {kind: 'pin'},
  ]);
});

describe('kindergartens at one point', () => {
  const results = Array.from({length: 12}, (_, index) => buildResultAt(`K${index}`, 0));
  const index = createClusterIndex(results);
  const cluster = listVisibleFeatures(index, VIEWPORT)[0] as Cluster;

  test('have no expansion region', () => {
    expect(getExpansionRegion(index, cluster, VIEWPORT)).toBeNull();
  });

  test('are all listed', () => {
    expect(listClusterResults(index, cluster)).toEqual(results);
  });

  test('stay one cluster at the closest zoom', () => {
    const region = createRegionAroundCircle(CENTRE, 5);

    expect(listVisibleFeatures(index, {...VIEWPORT, region})).toMatchObject([{size: 12}]);
  });
});

test('every kindergarten in the search area is reachable by taps alone', () => {
  const offsetM = fc.integer({min: -1000, max: 1000});
  fc.assert(
    fc.property(fc.array(fc.tuple(offsetM, offsetM), {maxLength: 200, size: 'max'}), offsets => {
      const results = offsets.map(([eastM, northM], index) =>
        buildResultAt(`K${index}`, eastM, northM),
      );
      const index = createClusterIndex(results);

      expect(results.filter(({id}) => !isReachable(index, id, VIEWPORT))).toEqual([]);
    }),
    {seed: 1, numRuns: 20},
  );
});
