import {sql} from 'kysely';

import type {Queries} from '../../database/connection';
import {OperatorError} from '../../operatorError';
import type {ReportProgress} from '../../progress';
import {type AddressFile, readLineChunks} from './addressFiles';
import {type AddressLine, MalformedLineError, parseAddressLine} from './parseAddressLine';

const MAX_MALFORMED_RATIO = 0.01;
const MAX_MALFORMED_COUNT = 1000;
const BLANK_LINE = /^[\s|\p{Cc}]*$/u;

/** `line_index` keeps the order of the input, because a change file can name an address twice. */
export async function createStagingTable(transaction: Queries): Promise<void> {
  await sql`
    create temporary table staged_address (line_index serial, like address, change_code text)
      on commit drop;
    alter table staged_address alter lat drop not null, alter lng drop not null;
  `.execute(transaction);
}

/** Stages the lines of `file`, and describes each malformed one. Throws if there are too many. */
export async function stageAddressFile(
  transaction: Queries,
  file: AddressFile,
  reportProgress: ReportProgress,
): Promise<string[]> {
  const malformedLines: string[] = [];
  let lineNumber = 0;
  let stagedCount = 0;

  for await (const {lines, bytesRead} of readLineChunks(file)) {
    const addressLines: AddressLine[] = [];
    for (const line of lines) {
      lineNumber++;
      try {
        if (!BLANK_LINE.test(line)) addressLines.push(parseAddressLine(line));
      } catch (error) {
        if (!(error instanceof MalformedLineError)) throw error;
        malformedLines.push(`${file.name} line ${lineNumber}: ${error.message}`);
      }
    }
    if (malformedLines.length > MAX_MALFORMED_COUNT) break;
    await insertLines(transaction, addressLines);
    stagedCount += addressLines.length;
    reportProgress(`Reading ${file.name}`, bytesRead, file.sizeBytes);
  }

  if (malformedLines.length > Math.min(stagedCount * MAX_MALFORMED_RATIO, MAX_MALFORMED_COUNT)) {
    throw new OperatorError(
      `${malformedLines[0]}. Too many lines are malformed (${malformedLines.length} found), so nothing was imported.`,
    );
  }
  return malformedLines;
}

async function insertLines(transaction: Queries, lines: AddressLine[]): Promise<void> {
  await sql`
    insert into staged_address (
      kind, district, neighbourhood, name, name_key, number_prefix, number,
      building_name, is_apartment, entrance_key, lat, lng, change_code
    )
    select * from json_to_recordset(${JSON.stringify(lines)}) as fields(
      kind text, district text, neighbourhood text, name text, "nameKey" text, "numberPrefix" text,
      number text, "buildingName" text, "isApartment" boolean, "entranceKey" text,
      lat double precision, lng double precision, "changeCode" text
    )
  `.execute(transaction);
}
