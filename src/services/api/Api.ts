import type {KindergartenDetail, TermRange} from '@naranhi/core/api/kindergarten';
import type {ReviewsResponse} from '@naranhi/core/api/reviews';
import type {
  NearestParameters,
  NearestResponse,
  SearchParameters,
  SearchResponse,
} from '@naranhi/core/api/search';
import type {GeocodeResponse, NameSearchResponse} from '@naranhi/core/api/suggestions';

/** Each method rejects on a timeout, an error status or a body that does not match its schema. */
export interface Api {
  searchKindergartens(parameters: SearchParameters, signal: AbortSignal): Promise<SearchResponse>;
  findNearest(parameters: NearestParameters, signal: AbortSignal): Promise<NearestResponse>;
  findByName(query: string, signal: AbortSignal): Promise<NameSearchResponse>;
  /** Resolves to null only when our server states that the kindergarten does not exist. */
  getKindergarten(id: string, signal: AbortSignal): Promise<KindergartenDetail | null>;
  getReviews(id: string, signal: AbortSignal): Promise<ReviewsResponse>;
  getDataTerms(signal: AbortSignal): Promise<TermRange>;
  geocodeAddress(query: string, signal: AbortSignal): Promise<GeocodeResponse>;
  sendFeedback(text: string): Promise<'sent' | 'rate_limited'>;
}
