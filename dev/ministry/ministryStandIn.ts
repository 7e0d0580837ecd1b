import {omit, uniq} from 'es-toolkit';
import fastify, {type FastifyInstance} from 'fastify';

import {formatTermCode} from '../../server/src/ministry/source';
import {
  formatDownload,
  generateDatasetRows,
  SAMPLE_DATASETS,
  type SampleDataset,
} from '../sample/disclosure';
import type {SampleKindergarten} from '../sample/kindergartens';
import {getRegionCode} from '../sample/sites';
import {TOWNS} from '../sample/towns';
import {type Fault, FAULTS} from './faults';
import {convertToOpenApiRecord, type OpenApiRecord} from './openApiRecords';

export const STAND_IN_API_KEY = 'stand-in-ministry-key';

const BYTE_ORDER_MARK = '\uFEFF';
const APRIL_ONLY_ITEM_CODES = ['041', '111'];
/** Real province codes with fictional district numbers. */
const REGIONS_BY_DISTRICT_CODE = new Map(
  uniq(TOWNS.map(town => town.region)).map((region, index) => [
    `${getRegionCode(region)}${110 + index}`,
    region,
  ]),
);

/** A test may change these while the stand-in runs. */
export interface MinistryState {
  /** A term with no kindergartens is listed but has no data yet. */
  kindergartensByTerm: Record<string, SampleKindergarten[]>;
  lockedItemCodes?: string[];
  /** A hidden cap on `pageCnt`. */
  maxPageSize?: number;
  ignoredParameters?: ('timing' | 'pageCnt' | 'currentPage')[];
  /** Called for every request. */
  selectFault?: (url: string) => Fault | undefined;
}

export interface MinistryStandIn {
  baseUrl: string;
  close: () => Promise<void>;
}

type QueryRoute = {Querystring: Record<string, string | undefined>; Params: {name: string}};

/** Serves the ministry's public download and Open API on an ephemeral loopback port. */
export async function startMinistryStandIn(state: MinistryState): Promise<MinistryStandIn> {
  const app = fastify({forceCloseConnections: true});
  app.addHook('onRequest', (request, reply, done) => {
    const fault = state.selectFault?.(request.url);
    if (fault) FAULTS[fault](reply);
    else done();
  });
  registerDownloadRoutes(app, state);
  registerOpenApiRoutes(app, state);
  const baseUrl = await app.listen({host: '127.0.0.1', port: 0});
  return {baseUrl, close: () => app.close()};
}

function registerDownloadRoutes(app: FastifyInstance, state: MinistryState): void {
  app.get('/openData.do', (_, reply) => {
    const values = ['99', '11', ...Object.keys(state.kindergartensByTerm).map(formatTermCode)];
    const options = values.map(value => `<option value="${value}">${value}</option>`);
    return reply.type('text/html').send(`<html><select>${options.join('')}</select></html>`);
  });

  app.get<QueryRoute>('/gongsi/:name/findGongsiList.do', ({params}) =>
    Object.fromEntries(
      SAMPLE_DATASETS.filter(dataset => isOffered(dataset, params.name))
        .filter(({itemCode}) => !state.lockedItemCodes?.includes(itemCode))
        .map(({title, itemCode}) => [title, itemCode]),
    ),
  );

  app.get<QueryRoute>('/download/getTotalOpenData.do', ({query}, reply) => {
    const dataset = SAMPLE_DATASETS.find(({itemCode}) => itemCode === query.gongsiListCode);
    if (!dataset || query.combineSidoCode !== '99' || query.ExcelCsv !== '3') {
      return FAULTS.html(reply);
    }
    const rows = listFilings(state, dataset)
      .filter(({term}) => formatTermCode(term) === query.timingListCode)
      .flatMap(({term, kindergartens}) => generateDatasetRows(dataset, kindergartens, term));
    return reply.type('application/json').send(BYTE_ORDER_MARK + formatDownload(rows));
  });
}

function registerOpenApiRoutes(app: FastifyInstance, state: MinistryState): void {
  app.get('/openApi/sidoSigunguCode.do', (_, reply) => {
    // Only the districts in use, so that a small sample takes few requests.
    const regions = new Set(
      Object.values(state.kindergartensByTerm)
        .flat()
        .map(({town}) => town.region),
    );
    const rows = [...REGIONS_BY_DISTRICT_CODE]
      .filter(([, region]) => regions.has(region))
      .map(
        ([code, region]) =>
          `<tr><td>${code.slice(0, 2)}</td><td>${region}</td><td>${code}</td></tr>`,
      );
    return reply.type('application/vnd.ms-excel').send(`<table>${rows.join('')}</table>`);
  });

  for (const dataset of SAMPLE_DATASETS) {
    app.get<QueryRoute>(`/api/notice/${dataset.endpoint}.do`, ({query}) => {
      if (query.key !== STAND_IN_API_KEY) return {status: 'DENIED', message: '유효하지 않은 키'};
      if (state.lockedItemCodes?.includes(dataset.itemCode)) {
        return {status: 'DENIED', message: '점검 중인 항목'};
      }
      const {
        sggCode = '',
        sidoCode,
        timing,
        pageCnt,
        currentPage,
      } = omit(query, state.ignoredParameters ?? []) as typeof query;
      const region = sggCode.slice(0, 2) === sidoCode && REGIONS_BY_DISTRICT_CODE.get(sggCode);
      const records = region ? listRecords(state, dataset, region, timing) : [];
      const pageSize = Math.min(Number(pageCnt ?? records.length), state.maxPageSize ?? Infinity);
      const startIndex = (Number(currentPage ?? 1) - 1) * pageSize;
      return {status: 'SUCCESS', kinderInfo: records.slice(startIndex, startIndex + pageSize)};
    });
  }
}

/** Without `timing`, returns the last filing of every kindergarten, closed ones included. */
function listRecords(
  state: MinistryState,
  dataset: SampleDataset,
  region: string,
  timing?: string,
): OpenApiRecord[] {
  const recordsByCode = new Map<string, OpenApiRecord>();
  for (const {term, kindergartens} of listFilings(state, dataset)) {
    const pbnttmng = formatTermCode(term);
    if (timing && timing !== pbnttmng) continue;
    for (const kindergarten of kindergartens.filter(({town}) => town.region === region)) {
      const [row] = generateDatasetRows(dataset, [kindergarten], term);
      if (!row) continue;
      const kindercode = kindergarten.officialCode;
      const fields = convertToOpenApiRecord(row, dataset.endpoint);
      recordsByCode.set(kindercode, {kindercode, ...fields, pbnttmng});
    }
  }
  return [...recordsByCode.values()].map((record, index) => ({key: String(index + 1), ...record}));
}

/** Returns the terms that offer `dataset`, oldest first. */
function listFilings(
  {kindergartensByTerm}: MinistryState,
  dataset: SampleDataset,
): {term: string; kindergartens: SampleKindergarten[]}[] {
  return Object.entries(kindergartensByTerm)
    .map(([term, kindergartens]) => ({term, kindergartens}))
    .filter(({term}) => isOffered(dataset, term))
    .sort((first, second) => first.term.localeCompare(second.term));
}

function isOffered({itemCode}: SampleDataset, term: string): boolean {
  return term.endsWith('1') || !APRIL_ONLY_ITEM_CODES.includes(itemCode);
}
