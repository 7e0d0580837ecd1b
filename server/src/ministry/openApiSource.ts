import {mapKeys, uniq, uniqBy} from 'es-toolkit';
import {z} from 'zod';

import {getTermOfDate} from '@naranhi/core/rules/term';

import {getKoreanDate} from '../clock';
import {OperatorError} from '../operatorError';
import {buildTableFromRecords} from '../tabular/table';
import {type FetchResource, parseJsonBody} from './client';
import {type MinistrySource, formatTermCode, getPreviousTerm} from './source';

const PAGE_SIZE = 100;
const DISTRICT_CODE_CELL_PATTERN = /(?<=>\s*)\d{5}(?=\s*<)/g;
/** DENIED means a refused key when its message mentions the key, and else a locked dataset. */
const KEY_MESSAGE_PATTERN = /키|key/i;

/** Live field names are lower case, although the ministry documents them in camel case. */
const recordSchema = z
  .record(z.string(), z.unknown())
  .transform(record => mapKeys(record, (_, field) => field.toLowerCase()))
  .pipe(z.looseObject({kindercode: z.string(), pbnttmng: z.string().nullish()}));

const responseSchema = z.discriminatedUnion('status', [
  z.object({status: z.literal('SUCCESS'), kinderInfo: z.array(recordSchema)}),
  z.object({status: z.literal('DENIED'), message: z.string().catch('')}),
]);

type ApiRecord = z.infer<typeof recordSchema>;

/** The documented Open API. It gives official codes and takes one request for each district. */
export function createOpenApiSource(fetchResource: FetchResource, key: string): MinistrySource {
  let largestPageLength = 0;

  /** Returns null if the dataset is locked. */
  async function fetchDistrict(
    endpoint: string,
    timing: string,
    sggCode: string,
  ): Promise<ApiRecord[] | null> {
    const recordsByCode = new Map<string, ApiRecord>();
    for (let currentPage = 1; ; currentPage++) {
      const response = await fetchResource(
        `/api/notice/${endpoint}.do`,
        {key, sidoCode: sggCode.slice(0, 2), sggCode, timing, pageCnt: PAGE_SIZE, currentPage},
        text => parseJsonBody(responseSchema, text),
      );
      if (response.status === 'DENIED') {
        if (!KEY_MESSAGE_PATTERN.test(response.message)) return null;
        throw new OperatorError(
          'The ministry refused MINISTRY_API_KEY. Correct it, or unset it to use the public download.',
        );
      }

      const page = response.kinderInfo;
      const hasNewRecord = page.some(({kindercode}) => !recordsByCode.has(kindercode));
      for (const record of page) recordsByCode.set(record.kindercode, record);
      // A response has no total, and the server may cap or ignore `pageCnt`. A page is known to be
      // the last only if it adds nothing or is shorter than another page.
      if (!hasNewRecord || page.length < largestPageLength) return [...recordsByCode.values()];
      largestPageLength = page.length;
    }
  }

  return {
    refreshIntervalDays: 7,
    listTerms: async now => {
      const currentTerm = getTermOfDate(getKoreanDate(now));
      return [currentTerm, getPreviousTerm(currentTerm)];
    },
    fetchDataset: async ({endpoint}, term, reportProgress) => {
      const name = `${endpoint} of ${term}`;
      const timing = formatTermCode(term);
      const districtCodes = await fetchResource(
        '/openApi/sidoSigunguCode.do',
        {},
        parseDistrictCodes,
      );
      const records: ApiRecord[] = [];
      largestPageLength = 0;
      for (const [index, districtCode] of districtCodes.entries()) {
        reportProgress?.(name, index, districtCodes.length);
        const districtRecords = await fetchDistrict(endpoint, timing, districtCode);
        if (!districtRecords) return 'locked for maintenance';
        // A record of another term is the last filing of a closed kindergarten.
        records.push(...districtRecords.filter(({pbnttmng}) => (pbnttmng ?? timing) === timing));
      }
      if (records.length === 0) return 'not published';
      // The code table lists some cities beside their wards.
      return buildTableFromRecords(
        name,
        uniqBy(records, ({kindercode}) => kindercode),
      );
    },
  };
}

function parseDistrictCodes(html: string): string[] {
  const districtCodes = html.match(DISTRICT_CODE_CELL_PATTERN);
  if (!districtCodes) throw new Error('The page lists no district code');
  return uniq(districtCodes);
}
