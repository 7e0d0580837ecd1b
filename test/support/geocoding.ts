import type {Database} from '../../server/src/database/connection';
import {findSuggestions} from '../../server/src/geocoding/search/findSuggestions';
import {encodeAddressLines} from './addresses';
import {writeTemporaryFile} from './temporaryFiles';

export function writeAddressFile(lines: string[]): Promise<string> {
  return writeTemporaryFile('entrc_seoul.txt', encodeAddressLines(lines));
}

export async function findLabels(database: Database, query: string): Promise<string[]> {
  return (await findSuggestions(database, query)).map(({label}) => label);
}

export async function clearGeocodingData({pool}: Database): Promise<void> {
  await pool.query(
    'delete from address; delete from place; delete from place_key; delete from release',
  );
}
