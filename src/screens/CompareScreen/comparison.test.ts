import {createSnapshotFromDetail} from '@/atoms/snapshot';
import {createI18n} from '@/i18n/i18n';

import {buildEnrolment, buildKindergartenDetail} from '../../../test/support/kindergartens';
import {buildComparisonRows} from './comparisonRows';
import {formatShareText, shareText} from './shareComparison';

const {t} = createI18n('en');

function buildItems(...overridesList) {
  return overridesList.map((overrides, index) => ({
    ...createSnapshotFromDetail(buildKindergartenDetail({id: `K${index}`, ...overrides})),
    distanceM: 400 + index * 810,
    isDistanceRounded: false,
  }));
}

function getCells(items, label, childClass = null) {
  return buildComparisonRows(t, items, childClass).find(row => row.label === label).cells;
}

describe('buildComparisonRows', () => {
  test('lists the rows in a fixed order', () => {
    expect(buildComparisonRows(t, buildItems({}), null).map(row => row.label)).toEqual([
      'Distance',
      'Type',
      'Open places',
      'Area per child',
      'Staff count',
      'Average experience',
      'Buses',
      'CCTV',
      'Meals',
      'After-school',
      'Playground',
      'Children per teacher',
      'Children per class',
      'Closing time',
    ]);
  });

  test('shows an unknown value as a dash and never highlights it', () => {
    expect(getCells(buildItems({cctvCount: null}, {cctvCount: 2}), 'CCTV')).toMatchObject([
      {text: '–', isBest: false},
      {text: '2', isBest: true},
    ]);
  });

  test('does not highlight zero buses beside an undisclosed number of them', () => {
    const items = buildItems({hasBus: true, busCount: null}, {hasBus: false, busCount: 0});

    expect(getCells(items, 'Buses')).toMatchObject([
      {text: 'Yes', isBest: false},
      {text: '0', isBest: false},
    ]);
  });

  test('notes an area per child that comes from very few children', () => {
    const items = buildItems({enrolment: buildEnrolment({mixed: [15, 2]})});

    expect(getCells(items, 'Area per child')).toMatchObject([
      {text: '60.00 m²', note: 'only 2 enrolled'},
    ]);
  });

  test("counts open places for the child's age", () => {
    const items = buildItems(
      {enrolment: buildEnrolment({4: [20, 20], 5: [25, 10]})},
      {enrolment: buildEnrolment({4: [20, 18]})},
      {enrolment: buildEnrolment({5: [20, 1]})},
    );

    expect(getCells(items, 'Open places, age 4', {age: 4, startsNextMarch: false})).toMatchObject([
      {text: 'full', isBest: false},
      {text: '2', isBest: true},
      {text: 'no class for age 4', isBest: false},
    ]);
  });

  test('shows the size of a full class for a child who starts next March', () => {
    const items = buildItems({enrolment: buildEnrolment({3: [18, 18]})});

    expect(getCells(items, 'Class size, age 3', {age: 3, startsNextMarch: true})).toMatchObject([
      {text: '18'},
    ]);
  });
});

describe('formatShareText', () => {
  const items = buildItems({name: '가람유치원'}, {name: '나래유치원', dataTerm: '2026-2'});
  const [, firstBlock, secondBlock, footer] = formatShareText(
    t,
    items,
    buildComparisonRows(t, items, null),
  ).split('\n\n');

  test('writes one block per kindergarten with the best values starred', () => {
    expect(firstBlock).toMatch(/^1\. 가람유치원\nDistance: 400 m ★\n/);
    expect(secondBlock).toMatch(/^2\. 나래유치원\nDistance: 1\.21 km\n/);
  });

  test('ends with the range of terms', () => {
    expect(footer).toMatch(/Data as of 2026-1 to 2026-2$/);
  });
});

describe('shareText', () => {
  test('does not open the share sheet when the messenger takes the text', async () => {
    const targets = {messenger: {send: jest.fn()}, shareSheet: {send: jest.fn()}};
    await shareText(targets, 'table');

    expect(targets.messenger.send).toHaveBeenCalledWith('table');
    expect(targets.shareSheet.send).not.toHaveBeenCalled();
  });

  test('offers the same text in the share sheet when the messenger fails', async () => {
    const targets = {
      messenger: {send: jest.fn().mockRejectedValue(new Error('not installed'))},
      shareSheet: {send: jest.fn()},
    };
    await shareText(targets, 'table');

    expect(targets.shareSheet.send).toHaveBeenCalledWith('table');
  });
});
