import type {Review} from '@naranhi/core/api/reviews';

export type ProviderName = Review['provider'];
export type SourceType = Review['sourceType'];

/** The part of a search result that is judged. */
export type PostText = Pick<Review, 'sourceType' | 'sourceName' | 'title' | 'snippet'>;

/** One search result. As a provider returns it, its text still has HTML tags and entities. */
export type Post = PostText & Pick<Review, 'url' | 'postedAt'>;

export interface ReviewProvider {
  name: ProviderName;
  /** Maximum number of calls per Korean calendar day, retries included. */
  dailyBudget: number;
  /** Makes exactly one call. Rejects with a `ProviderError`. */
  searchPosts: (sourceType: SourceType, query: string) => Promise<Post[]>;
}

export type FailureKind =
  | 'budget_spent'
  | 'quota_exceeded'
  | 'throttled'
  | 'unauthorized'
  | 'invalid_request'
  | 'unavailable';

export class ProviderError extends Error {
  override name = 'ProviderError';
  readonly kind: FailureKind;

  constructor(kind: FailureKind, detail: string) {
    super(`${kind} (${detail})`);
    this.kind = kind;
  }
}
