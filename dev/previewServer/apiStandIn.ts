import {Router} from 'express';

import type {ErrorResponse} from '@naranhi/core/api/error';
import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';
import type {Review} from '@naranhi/core/api/reviews';

import {buildKindergarten} from '../../test/support/kindergartens';
import {buildSearchResult} from '../../test/support/searchResults';
import {SEOUL_CITY_HALL} from '../preview/deviceState';

const RECORD_FIELDS = {id: 'FIXED1', name: '고정응답유치원', lat: 37.5692};

const DETAIL: KindergartenDetail = {
  ...buildKindergarten(RECORD_FIELDS),
  homepage: 'https://kindergarten.example',
  inspections: [
    {kind: 'fire_safety', status: 'done', date: '2026-03-12'},
    {kind: 'gas', status: 'not_applicable', date: null},
    {kind: 'play_equipment', status: 'failed', date: '2026-02-03'},
  ],
  openPlaces: 6,
  districtMedians: {areaPerChildM2: 3.1, childrenPerTeacher: 10.5},
};

const SEARCH_RESULT = buildSearchResult(RECORD_FIELDS);

const REVIEW: Review = {
  id: 'R1',
  kindergartenId: DETAIL.id,
  provider: 'naver',
  sourceType: 'blog',
  sourceName: '예시 블로그',
  url: 'https://blog.example/posts/1',
  title: '고정응답유치원 한 학기 후기',
  snippet: '한 학기 보내 보니 바깥 놀이 시간이 넉넉해서 좋았어요.',
  postedAt: '2026-05-20',
  adScore: 0.1,
  flags: {recent: true, needsCheck: true, lowAd: true},
};

const SUGGESTION = {label: '서울특별시 중구 세종대로 110', ...SEOUL_CITY_HALL};

const FAILURE: ErrorResponse = {
  code: 'service_unavailable',
  message: 'The API stand-in has no response',
};

/** Serves the API's routes with fixed JSON under /fixed, empty lists under /empty and 503 elsewhere. */
export function createApiStandIn(): Router {
  return Router()
    .use('/fixed', createFixedRoutes({isEmpty: false}))
    .use('/empty', createFixedRoutes({isEmpty: true}))
    .use((_request, response) => response.status(503).json(FAILURE));
}

function createFixedRoutes({isEmpty}: {isEmpty: boolean}): Router {
  const {id, name, type, district, dataTerm} = DETAIL;
  const createList = <T>(item: T): T[] => (isEmpty ? [] : [item]);
  const bodiesByPath = {
    '/kindergartens': {
      kindergartens: createList(SEARCH_RESULT),
      effectiveRadiusKm: isEmpty ? 5 : 1,
      dataTerm,
    },
    '/kindergartens/nearest': {kindergartens: createList(SEARCH_RESULT)},
    '/kindergartens/by-name': {kindergartens: createList({id, name, type, district})},
    [`/kindergartens/${id}`]: DETAIL,
    '/kindergartens/:id/reviews': {supported: true, reviews: createList(REVIEW)},
    '/geocode': {suggestions: createList(SUGGESTION)},
    '/data-terms': {oldest: dataTerm, newest: dataTerm},
  };

  const router = Router().post('/feedback', (_request, response) => response.sendStatus(204));
  for (const [path, body] of Object.entries(bodiesByPath)) {
    router.get(path, (_request, response) => response.json(body));
  }
  return router;
}
