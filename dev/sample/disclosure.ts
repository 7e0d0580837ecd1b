import fs from 'node:fs/promises';
import path from 'node:path';

import {buildTableFromRecords, type Table} from '../../server/src/tabular/table';
import {
  buildAfterSchoolRow,
  buildBusRow,
  buildGeneralRow,
  buildMealsRow,
  buildRoomsRow,
  buildSafetyRow,
  buildStaffRow,
  buildTenureRow,
  type SampleRow,
} from './datasetRows';
import type {SampleKindergarten} from './kindergartens';
import {createRandom, type Random} from './random';

/** Every so many kindergartens appear in the general dataset only. */
const GENERAL_ONLY_INTERVAL = 333;

export interface SampleDataset {
  itemCode: string;
  title: string;
  endpoint: string;
  buildRow: (kindergarten: SampleKindergarten, random: Random, term: string) => SampleRow;
}

// prettier-ignore
export const SAMPLE_DATASETS: SampleDataset[] = [
  {itemCode: '05', title: '일반 현황', endpoint: 'basicInfo2', buildRow: buildGeneralRow},
  {itemCode: '041', title: '교실면적 현황', endpoint: 'classArea', buildRow: buildRoomsRow},
  {itemCode: '06', title: '직위ㆍ자격별 교직원 현황', endpoint: 'teachersInfo', buildRow: buildStaffRow},
  {itemCode: '07', title: '교사의 현 기관 근속연수', endpoint: 'yearOfWork', buildRow: buildTenureRow},
  {itemCode: '111', title: '방과후 과정 편성ㆍ운영에 관한 사항', endpoint: 'afterSchoolPresent', buildRow: buildAfterSchoolRow},
  {itemCode: '14', title: '급식실시 현황', endpoint: 'schoolMeal', buildRow: buildMealsRow},
  {itemCode: '19', title: '통학차량 현황', endpoint: 'schoolBus', buildRow: buildBusRow},
  {itemCode: '22', title: '안전점검 현황', endpoint: 'safetyEdu', buildRow: buildSafetyRow},
];

export function generateDatasetRows(
  {itemCode, buildRow}: SampleDataset,
  kindergartens: SampleKindergarten[],
  term: string,
): SampleRow[] {
  return kindergartens
    .filter(({serial}) => buildRow === buildGeneralRow || serial % GENERAL_ONLY_INTERVAL !== 0)
    .map(kindergarten => {
      const {serial, town} = kindergarten;
      const [province = '', district = province] = town.region.split(' ');
      return {
        교육청명: `${province}교육청`,
        교육지원청명: `${district}교육지원청`,
        유치원명: kindergarten.name,
        설립유형: kindergarten.kind,
        주소: `${kindergarten.address} (${town.name})`,
        ...buildRow(kindergarten, createRandom(serial * 1000 + Number(itemCode)), term),
      };
    });
}

/** Yields all eight datasets of `term`, one at a time. */
export function* generateTermTables(
  kindergartens: SampleKindergarten[],
  term: string,
): Generator<Table> {
  for (const dataset of SAMPLE_DATASETS) {
    yield buildTableFromRecords(dataset.title, generateDatasetRows(dataset, kindergartens, term));
  }
}

/** Returns the text of the ministry's JSON download. */
export function formatDownload(rows: SampleRow[]): string {
  return JSON.stringify({header: Object.keys(rows[0] ?? {}), body: rows.map(Object.values)});
}

/** Writes all eight datasets of `term` to `directory`, as `import-term` reads them. */
export async function writeTermFiles(
  directory: string,
  kindergartens: SampleKindergarten[],
  term: string,
): Promise<void> {
  await fs.mkdir(directory, {recursive: true});
  for (const dataset of SAMPLE_DATASETS) {
    const rows = generateDatasetRows(dataset, kindergartens, term);
    await fs.writeFile(path.join(directory, `${dataset.itemCode}.json`), formatDownload(rows));
  }
}
