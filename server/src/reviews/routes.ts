import {z} from 'zod';

import {reviewsResponseSchema} from '@naranhi/core/api/reviews';
import {computeReviewFlags} from '@naranhi/core/rules/reviewFlags';

import {getKoreanDate} from '../clock';
import type {RoutePlugin} from '../http/routePlugin';
import {listReviews} from './reviewStore';
import {isSupportedRegion} from './supportedRegions';

export const reviewRoutes: RoutePlugin = async (app, {database, clock, catalogue}) => {
  app.get(
    '/kindergartens/:id/reviews',
    {
      schema: {
        summary: "List a kindergarten's 20 newest reviews",
        params: z.object({id: z.string()}),
        response: {200: reviewsResponseSchema},
      },
    },
    async ({params}) => {
      const {id, name, regionCode} = catalogue.getKindergarten(params.id);
      if (!isSupportedRegion(regionCode)) return {supported: false, reviews: []};

      const now = clock();
      const today = getKoreanDate(now);
      const rows = await listReviews(database.queries, id, now);
      const reviews = rows.map(row => ({...row, flags: computeReviewFlags(row, name, today)}));
      return {supported: true, reviews};
    },
  );
};
