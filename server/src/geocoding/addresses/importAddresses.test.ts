import fs from 'node:fs/promises';
import path from 'node:path';

import {CFB} from '@e965/xlsx';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {afterAll, beforeAll, beforeEach, describe, expect, it, vi} from 'vitest';

import {
  buildEntranceLine,
  buildLotLine,
  encodeAddressLines,
} from '../../../../test/support/addresses';
import {createTestDatabase, type TestDatabase} from '../../../../test/support/database';
import {clearGeocodingData, findLabels, writeAddressFile} from '../../../../test/support/geocoding';
import {writeTemporaryFile} from '../../../../test/support/temporaryFiles';
import {OperatorError} from '../../operatorError';
import {importAddresses} from './importAddresses';

let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
});
beforeEach(() => clearGeocodingData(database));
afterAll(() => database.drop());

async function importLines(lines: string[]) {
  return importAddresses(database, await writeAddressFile(lines));
}

function buildNumberedLines(lineCount: number): string[] {
  return range(1, lineCount + 1).map(number => buildEntranceLine({number: String(number)}));
}

async function listStoredNumbers(): Promise<string[]> {
  const rows = await database.queries
    .selectFrom('address')
    .select('number')
    .orderBy('number')
    .execute();
  return rows.map(({number}) => number);
}

function buildZip(contentByName: Record<string, Uint8Array>): Buffer {
  const archive = CFB.utils.cfb_new();
  for (const [name, content] of Object.entries(contentByName))
    CFB.utils.cfb_add(archive, name, Buffer.from(content));
  return CFB.write(archive, {fileType: 'zip', type: 'buffer', compression: true});
}

describe('input', () => {
  it('reads the address files of a zip and ignores its other files', async () => {
    const zip = buildZip({
      'entrc_seoul.txt': encodeAddressLines([buildEntranceLine({number: '1'})]),
      'guide.txt': Buffer.from('Not an address'),
      'entrc_busan.txt': encodeAddressLines([
        buildEntranceLine({province: '부산광역시', number: '2'}),
      ]),
    });

    await importAddresses(database, await writeTemporaryFile('addresses.zip', zip));

    expect(await listStoredNumbers()).toEqual(['1', '2']);
  });

  it('applies the change file of a directory after its full file', async () => {
    const inputDirectory = path.dirname(await writeAddressFile(buildNumberedLines(2)));
    const changes = encodeAddressLines([buildEntranceLine({number: '1', changeCode: '63'})]);
    await fs.writeFile(path.join(inputDirectory, 'entrc_mod.txt'), changes);

    await importAddresses(database, inputDirectory);

    expect(await listStoredNumbers()).toEqual(['2']);
  });

  it.each([
    ['CP949', encodeAddressLines([buildEntranceLine({buildingName: '더샾타워'})])],
    [
      'UTF-8 with a byte order mark and no last newline',
      `\ufeff${buildEntranceLine({buildingName: '더샾타워'})}`,
    ],
  ])('decodes a syllable outside EUC-KR in %s', async (_, content) => {
    await importAddresses(database, await writeTemporaryFile('addresses.txt', content));

    expect(await findLabels(database, '더샵타워')).toEqual(['더샾타워 (서울 중구 태평로1가)']);
  });

  it('keeps the lines that span two chunks', async () => {
    const report = await importLines(buildNumberedLines(3000));

    expect(report).toMatchObject({roads: {storedCount: 3000}, malformedLines: []});
  });

  it('reports progress in bytes', async () => {
    const filePath = await writeAddressFile(buildNumberedLines(2));
    const {size} = await fs.stat(filePath);
    const reportProgress = vi.fn();

    await importAddresses(database, filePath, reportProgress);

    expect(reportProgress).toHaveBeenCalledWith('Reading entrc_seoul.txt', size, size);
  });

  it('counts entrances with blank or zero coordinates without storing them', async () => {
    const report = await importLines([
      buildEntranceLine({x: '', y: ''}),
      buildEntranceLine({x: '0', y: '0'}),
    ]);

    expect(report.roads).toMatchObject({storedCount: 0, unlocatedCount: 2});
  });
});

describe('a full file', () => {
  it('replaces its districts and keeps the others', async () => {
    await importLines([
      buildEntranceLine({number: '1'}),
      buildEntranceLine({district: '종로구', number: '2'}),
    ]);

    await importLines([buildEntranceLine({number: '3'})]);

    expect(await listStoredNumbers()).toEqual(['2', '3']);
  });

  it('moves an address from a divided district to its successor', async () => {
    const area = {province: '경기도', neighbourhood: '능동'};
    await importLines([buildEntranceLine({...area, district: '화성시'})]);

    await importLines([buildEntranceLine({...area, district: '화성시 동탄구'})]);

    expect(await findLabels(database, '세종대로 110')).toEqual([
      '경기 화성시 동탄구 세종대로 110 (능동)',
    ]);
  });

  it('deletes nothing in a district that it covers only in part', async () => {
    await importLines(buildNumberedLines(3));

    const report = await importLines([buildEntranceLine({number: '4'})]);

    expect(report.roads.mergedDistricts).toEqual(['서울 중구']);
    expect(await listStoredNumbers()).toEqual(['1', '2', '3', '4']);
  });
});

describe('a change file', () => {
  it('works on an empty database', async () => {
    await importLines(
      ['31', '34', '63'].map(code => buildEntranceLine({number: code, changeCode: code})),
    );

    expect(await listStoredNumbers()).toEqual(['31', '34']);
  });

  it('renames a building', async () => {
    await importLines([buildEntranceLine({buildingName: '새싹빌딩'})]);

    await importLines([buildEntranceLine({buildingName: '새싹타워', changeCode: '34'})]);

    expect(await findLabels(database, '새싹')).toEqual(['새싹타워 (서울 중구 태평로1가)']);
  });

  it('applies the last of several changes to one address', async () => {
    await importLines([
      ...['31', '63'].map(changeCode => buildEntranceLine({number: '1', changeCode})),
      ...['63', '31'].map(changeCode => buildEntranceLine({number: '2', changeCode})),
    ]);

    expect(await listStoredNumbers()).toEqual(['2']);
  });

  it('abolishes an address that was stored under a former province and code', async () => {
    await importLines([
      buildEntranceLine({province: '광주광역시', district: '동구', roadCode: '291102000001'}),
    ]);

    await importLines([
      buildEntranceLine({
        province: '전남광주통합특별시',
        district: '동구',
        roadCode: '122102000001',
        x: '',
        y: '',
        changeCode: '63',
      }),
    ]);

    expect(await findLabels(database, '세종대로 110')).toEqual([]);
  });
});

describe('lots', () => {
  it('take the location of an entrance from an earlier import', async () => {
    await importLines([buildEntranceLine()]);

    const report = await importLines([
      buildLotLine({lotNumber: '31'}),
      buildLotLine({lotNumber: '32', number: '999'}),
    ]);

    expect(report.lots).toMatchObject({storedCount: 1, unlocatedCount: 1});
  });

  it('are rejected before any entrance is stored', async () => {
    await expect(importLines([buildLotLine({lotNumber: '31'})])).rejects.toThrow(
      'Import the entrc files',
    );
  });
});

describe('bad input', () => {
  it('skips a rare malformed line and names it', async () => {
    const report = await importLines([
      ...buildNumberedLines(200),
      buildEntranceLine({number: 'x'}),
    ]);

    expect(report.malformedLines).toEqual([
      'entrc_seoul.txt line 201: field 10 (mainNumber) is invalid: "x"',
    ]);
  });

  it('changes nothing when a later file is malformed', async () => {
    await importLines([buildEntranceLine()]);
    const inputDirectory = path.dirname(await writeAddressFile(buildNumberedLines(3)));
    await fs.writeFile(path.join(inputDirectory, 'entrc_ulsan.txt'), 'a,b,c');

    await expect(importAddresses(database, inputDirectory)).rejects.toThrow(
      'entrc_ulsan.txt line 1',
    );
    expect(await listStoredNumbers()).toEqual(['110']);
  });

  it.each([
    ['empty.txt', 'has no address lines', ''],
    ['degrees.txt', 'outside Korea in EPSG:5179', buildEntranceLine({x: '126.9', y: '37.5'})],
    ['region.txt', 'unknown region', buildEntranceLine({province: '새싹도'})],
    ['unbroken.txt', 'a line exceeds', 'a'.repeat(20_000)],
    ['damaged.zip', 'Cannot read', 'PK'],
    ['navigation.7z', 'Extract it', '7z'],
  ])('rejects %s with "%s"', async (fileName, message, content) => {
    const result = importAddresses(database, await writeTemporaryFile(fileName, content));

    await expect(result).rejects.toBeInstanceOf(OperatorError);
    await expect(result).rejects.toThrow(message);
  });

  it('stores or rejects a line with any one field corrupted, and never crashes', async () => {
    const property = fc.asyncProperty(
      fc.constantFrom(buildEntranceLine({isComplex: true}), buildLotLine({lotNumber: '31'})),
      fc.nat(17),
      fc.oneof(
        fc.string({unit: 'binary'}),
        fc.double().map(String),
        fc.constant('가'.repeat(3000)),
      ),
      async (line, fieldIndex, value) => {
        const filePath = await writeTemporaryFile(
          'corrupt.txt',
          line.split('|').with(fieldIndex, value).join('|'),
        );
        await importAddresses(database, filePath).catch(error =>
          expect(error).toBeInstanceOf(OperatorError),
        );
      },
    );
    await fc.assert(property, {seed: 1, numRuns: 60});
  });
});
