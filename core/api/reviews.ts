import {z} from 'zod';

const reviewSchema = z.object({
  id: z.string(),
  kindergartenId: z.string(),
  provider: z.enum(['naver', 'daum']).describe('The portal whose search found the post'),
  sourceType: z.enum(['blog', 'cafe']),
  sourceName: z.string(),
  url: z.string(),
  title: z.string(),
  snippet: z.string(),
  postedAt: z.iso.date().nullable(),
  adScore: z.number().min(0).max(1),
  flags: z.object({recent: z.boolean(), needsCheck: z.boolean(), lowAd: z.boolean()}),
});

export const reviewsResponseSchema = z.object({
  supported: z.boolean(),
  reviews: z.array(reviewSchema),
});

export type Review = z.infer<typeof reviewSchema>;
export type ReviewsResponse = z.infer<typeof reviewsResponseSchema>;
