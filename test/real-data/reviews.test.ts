import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';

import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {runDataCommand} from '../support/commands';
import {createTestDatabase, type TestDatabase} from '../support/database';
import {importNationwideTerm} from '../support/realCatalogue';
import {getRealDataPath} from '../support/realData';

const SPLITS = ['tuning', 'held-out'] as const;
type Split = (typeof SPLITS)[number];

interface JudgedRow {
  labels: {id: string; relevant: string; advertising: string};
  verdict: {relevant: boolean; adScore: number};
}

let database: TestDatabase;
let judgedRows: JudgedRow[];

beforeAll(async () => {
  database = await createTestDatabase();
  const options = {environment: {DATABASE_URL: database.url}};
  await importNationwideTerm(database);

  const filePath = getRealDataPath('reviews/tuning.jsonl');
  const verdicts = parseJsonLines(
    (await runDataCommand(['judge-reviews', filePath], options)).stdout,
  );
  judgedRows = parseJsonLines(await readFile(filePath, 'utf8')).map((labels, index) => ({
    labels,
    verdict: verdicts[index],
  }));
  console.table(Object.fromEntries(SPLITS.map(split => [split, countOutcomes(split)])));
});

afterAll(() => database.drop());

describe.each(SPLITS)('the %s split', split => {
  test('has a precision of at least 0.90', () => {
    const {truePositives, falsePositives} = countOutcomes(split);
    expect(truePositives / (truePositives + falsePositives)).toBeGreaterThanOrEqual(0.9);
  });

  test('has a recall of at least 0.70', () => {
    const {truePositives, relevant} = countOutcomes(split);
    expect(truePositives / relevant).toBeGreaterThanOrEqual(0.7);
  });

  test('shows at most 1 in 20 advertisements with the low-advertising badge', () => {
    const {adsShownAsLowAd, ads} = countOutcomes(split);
    expect(adsShownAsLowAd / ads).toBeLessThanOrEqual(1 / 20);
  });

  test('gives at least 3 in 4 relevant rows the low-advertising badge', () => {
    const {relevantWithLowAd, relevant} = countOutcomes(split);
    expect(relevantWithLowAd / relevant).toBeGreaterThanOrEqual(3 / 4);
  });
});

function parseJsonLines(text: string) {
  return text
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

function getSplit(id: string): Split {
  return createHash('sha256').update(id).digest().readUInt32BE(0) % 100 < 60
    ? 'tuning'
    : 'held-out';
}

function countOutcomes(split: Split) {
  const rows = judgedRows.filter(({labels}) => getSplit(labels.id) === split);
  const relevantRows = rows.filter(({labels}) => labels.relevant === 'yes');
  const irrelevantRows = rows.filter(({labels}) => labels.relevant === 'no');
  const adRows = rows.filter(({labels}) => labels.advertising === 'yes');
  const isShown = ({verdict}: JudgedRow) => verdict.relevant;
  const isLowAd = ({verdict}: JudgedRow) => verdict.adScore < 0.3;
  return {
    rows: rows.length,
    relevant: relevantRows.length,
    truePositives: relevantRows.filter(isShown).length,
    falsePositives: irrelevantRows.filter(isShown).length,
    relevantWithLowAd: relevantRows.filter(isLowAd).length,
    ads: adRows.length,
    adsWithLowAd: adRows.filter(isLowAd).length,
    adsShownAsLowAd: adRows.filter(isShown).filter(isLowAd).length,
  };
}
