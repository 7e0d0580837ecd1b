import {inspect} from 'node:util';

import {omit, sortBy} from 'es-toolkit';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';

import {type Fault, FAULTS} from '../../../dev/ministry/faults';
import {
  type MinistryState,
  STAND_IN_API_KEY,
  startMinistryStandIn,
} from '../../../dev/ministry/ministryStandIn';
import {createStandInSource, type Route, ROUTES} from '../../../dev/ministry/standInSource';
import {generateKindergartens} from '../../../dev/sample/kindergartens';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {clearCatalogue, loadKindergartens} from '../../../test/support/disclosure';
import {getActiveReleaseId} from '../catalogue/releases';
import type {MinistrySettings} from './createSource';
import {refreshDisclosure} from './refresh';

// The first five share a district.
const KINDERGARTENS = generateKindergartens(10);
const APRIL = {'2026-1': KINDERGARTENS};
const OCTOBER = {...APRIL, '2026-2': KINDERGARTENS.slice(1)};

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
});
beforeEach(() => clearCatalogue(database));
afterAll(() => database.drop());

async function runRefresh(
  route: Route,
  state: MinistryState,
  settings?: Partial<MinistrySettings>,
) {
  const standIn = await startMinistryStandIn(state);
  const lines: string[] = [];
  await refreshDisclosure({
    database,
    source: createStandInSource(standIn, route, settings),
    clock: () => new Date('2026-11-01'),
    printLine: line => lines.push(line),
  }).finally(standIn.close);
  return {lines, records: sortBy(await loadKindergartens(database), ['name'])};
}

describe.each(ROUTES)('by the %s route', route => {
  test('skips a term that has no data yet', async () => {
    const {records} = await runRefresh(route, {kindergartensByTerm: {...APRIL, '2026-2': []}});

    expect(records.map(({dataTerm}) => dataTerm)).toEqual(Array(10).fill('2026-1'));
  });

  test("adds April's rooms and after-school to an October term", async () => {
    const {records} = await runRefresh(route, {kindergartensByTerm: OCTOBER});

    expect(records[0]).toMatchObject({
      dataTerm: '2026-2',
      sectionTerms: {rooms: '2026-1', afterSchool: '2026-1', staff: '2026-2'},
      classroomAreaM2: expect.any(Number),
    });
  });

  test('drops only the closed kindergarten in the next term', async () => {
    const april = await runRefresh(route, {kindergartensByTerm: APRIL});

    const october = await runRefresh(route, {kindergartensByTerm: OCTOBER});

    const remaining = april.records.filter(({name}) => name !== KINDERGARTENS[0]?.name);
    expect(october.records.map(({id}) => id)).toEqual(remaining.map(({id}) => id));
  });

  test('carries a locked dataset forward and reports it', async () => {
    await runRefresh(route, {kindergartensByTerm: APRIL});

    const {records, lines} = await runRefresh(route, {
      kindergartensByTerm: OCTOBER,
      lockedItemCodes: ['06'],
    });

    expect(records[0]?.sectionTerms).toMatchObject({staff: '2026-1', bus: '2026-2'});
    expect(lines[0]).toContain('The staff dataset of 2026-2');
  });

  test('publishes nothing when the last dataset fails', async () => {
    const selectFault = (url: string) => (/safetyEdu|ListCode=22/.test(url) ? 'html' : undefined);

    await expect(runRefresh(route, {kindergartensByTerm: APRIL, selectFault})).rejects.toThrow(
      'not JSON',
    );
    expect(await getActiveReleaseId(database.queries)).toBeNull();
  });
});

test('fails when no term has data', async () => {
  await expect(runRefresh('download', {kindergartensByTerm: {'2026-2': []}})).rejects.toThrow(
    'no data',
  );
});

test('gives the same records by both routes, and official codes by the Open API', async () => {
  const download = await runRefresh('download', {kindergartensByTerm: APRIL});

  const openApi = await runRefresh('open-api', {kindergartensByTerm: APRIL});

  expect(openApi.records).toMatchObject(
    download.records.map(record => ({
      ...omit(record, ['address']),
      officialCode: expect.any(String),
    })),
  );
});

test('changes nothing when run again', async () => {
  await runRefresh('download', {kindergartensByTerm: OCTOBER});

  const {lines} = await runRefresh('download', {kindergartensByTerm: OCTOBER});

  expect(lines.at(-1)).toBe('Nothing changed.');
});

test.each(Object.keys(omit(FAULTS, ['stalled_body'])) as Fault[])(
  'retries after %s',
  async fault => {
    const faults = [fault, fault];
    const selectFault = (url: string) => (/findGongsiList/.test(url) ? faults.pop() : undefined);

    const {records} = await runRefresh('download', {kindergartensByTerm: APRIL, selectFault});

    expect(faults).toEqual([]);
    expect(records).toHaveLength(10);
  },
);

test('times out on a response whose body never ends', async () => {
  const state: MinistryState = {kindergartensByTerm: APRIL, selectFault: () => 'stalled_body'};

  await expect(runRefresh('download', state, {timeoutMs: 50})).rejects.toThrow(
    'Timed out after 50 ms',
  );
});

test('pauses before every request', async () => {
  const requestTimes: number[] = [];
  const selectFault = (): Fault => {
    requestTimes.push(performance.now());
    return 'http_429';
  };

  await expect(
    runRefresh('download', {kindergartensByTerm: APRIL, selectFault}, {requestIntervalMs: 60}),
  ).rejects.toThrow('429');

  expect(requestTimes[3]! - requestTimes[0]!).toBeGreaterThan(3 * 50);
});

describe('the Open API route', () => {
  test.each<[string, Partial<MinistryState>]>([
    ['caps the page size', {maxPageSize: 3}],
    ['ignores paging', {ignoredParameters: ['pageCnt', 'currentPage']}],
    ['ignores timing and returns closed kindergartens', {ignoredParameters: ['timing']}],
  ])('loads exactly the newest term from a server that %s', async (_, state) => {
    const {records} = await runRefresh('open-api', {kindergartensByTerm: OCTOBER, ...state});

    expect(records.map(({dataTerm}) => dataTerm)).toEqual(Array(9).fill('2026-2'));
  });

  test('names the setting when the key is refused', async () => {
    await expect(
      runRefresh('open-api', {kindergartensByTerm: APRIL}, {apiKey: 'wrong'}),
    ).rejects.toThrow('refused MINISTRY_API_KEY');
  });

  test('does not fall back to an older term when the general dataset is locked', async () => {
    await expect(
      runRefresh('open-api', {kindergartensByTerm: OCTOBER, lockedItemCodes: ['05']}),
    ).rejects.toThrow('locked');
  });

  test.each<Fault>(['html', 'error_status', 'http_500', 'connection_reset'])(
    'keeps the key out of the error after %s',
    async fault => {
      const selectFault = (url: string) => (url.includes(STAND_IN_API_KEY) ? fault : undefined);

      const error = await runRefresh('open-api', {kindergartensByTerm: APRIL, selectFault}).catch(
        error => inspect(error, {depth: null}),
      );

      expect(error).toContain('basicInfo2.do failed');
      expect(error).not.toContain(STAND_IN_API_KEY);
    },
  );
});
