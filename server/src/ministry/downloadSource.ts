import {uniq} from 'es-toolkit';
import {z} from 'zod';

import {buildTable} from '../tabular/table';
import {type FetchResource, parseJsonBody} from './client';
import {type MinistrySource, formatTermCode} from './source';

const TERM_OPTION_PATTERN = /<option\b[^>]*\bvalue\s*=\s*["']?(20\d\d)([12])\b/gi;
const NATIONWIDE_JSON_PARAMS = {combineSidoCode: 99, combineSidoName: '전체 시/도', ExcelCsv: 3};

/** An object with `status` is an error response. */
const itemCodesByTitleSchema = z
  .record(z.string(), z.coerce.string())
  .refine(items => !items.status, {path: ['status']});
const downloadSchema = z.object({header: z.array(z.string()), body: z.array(z.array(z.unknown()))});

/** The download form of the ministry's site. It needs no key and gives no official codes. */
export function createDownloadSource(fetchResource: FetchResource): MinistrySource {
  return {
    refreshIntervalDays: 1,
    listTerms: () => fetchResource('/openData.do', {}, parseTermOptions),
    fetchDataset: async ({itemCode}, term) => {
      const termCode = formatTermCode(term);
      const itemCodes = await fetchResource(`/gongsi/${termCode}/findGongsiList.do`, {}, text =>
        Object.values(parseJsonBody(itemCodesByTitleSchema, text)),
      );
      if (!itemCodes.includes(itemCode)) return 'not published';

      const {header, body} = await fetchResource(
        '/download/getTotalOpenData.do',
        {...NATIONWIDE_JSON_PARAMS, timingListCode: termCode, gongsiListCode: itemCode},
        text => parseJsonBody(downloadSchema, text),
      );
      if (body.length === 0) return 'not published';
      return buildTable(`Item ${itemCode} of ${term}`, [header, ...body]);
    },
  };
}

function parseTermOptions(html: string): string[] {
  const terms = Array.from(
    html.matchAll(TERM_OPTION_PATTERN),
    ([, year, round]) => `${year}-${round}`,
  );
  if (terms.length === 0) throw new Error('The page lists no term');
  return uniq(terms).sort().reverse();
}
