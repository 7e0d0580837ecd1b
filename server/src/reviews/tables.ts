import type {ColumnType, Generated} from 'kysely';

import type {ProviderName, SourceType} from './providers/ReviewProvider';

export interface ReviewTables {
  review: {
    id: Generated<string>;
    kindergartenId: string;
    url: string;
    provider: ProviderName;
    sourceType: SourceType;
    sourceName: string;
    title: string;
    snippet: string;
    postedAt: ColumnType<Date | null, string | null>;
    adScore: number;
    seenAt: Date;
  };
  hiddenReview: {url: string};
  reviewSearch: {
    provider: ProviderName;
    kindergartenId: string;
    sourceType: SourceType;
    attemptedAt: Date;
    succeededAt: Date | null;
  };
  reviewProviderUsage: {provider: ProviderName; day: ColumnType<Date, string>; callCount: number};
}
