import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {match, P} from 'ts-pattern';

import {useServices} from '@/services/Services';
import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';

import {DetailSection} from '../../components/DetailSection';
import {BadgeGuide} from './BadgeGuide';
import {PortalSearchButton} from './PortalSearchButton';
import {ReviewList} from './ReviewList';
import {ReviewsMessage, ReviewsSkeleton} from './ReviewsPlaceholders';

export function ReviewsSection({kindergarten}: {kindergarten: KindergartenDetail}): ReactElement {
  const {t} = useTranslation();
  const {api} = useServices();
  const {data, fetchStatus, refetch} = useQuery({
    queryKey: ['reviews', kindergarten.id],
    queryFn: ({signal}) => api.getReviews(kindergarten.id, signal),
    // The reviews of an opened Detail stay viewable offline until the app closes.
    gcTime: Infinity,
  });
  const hasReviews = data !== undefined && data.reviews.length > 0;

  return (
    <DetailSection title={t('reviews.title')} accessory={hasReviews && <BadgeGuide />}>
      {match({data, fetchStatus})
        .with({data: {supported: false}}, () => <ReviewsMessage text={t('reviews.unsupported')} />)
        .with({data: {reviews: []}}, () => <ReviewsMessage text={t('reviews.empty')} />)
        .with({data: {reviews: P.select()}}, reviews => <ReviewList reviews={reviews} />)
        .with({fetchStatus: 'fetching'}, () => <ReviewsSkeleton />)
        .with({fetchStatus: 'paused'}, () => <ReviewsMessage text={t('reviews.offline')} />)
        .otherwise(() => (
          <ReviewsMessage text={t('reviews.loadError')} onRetry={refetch} />
        ))}
      {data?.supported && <PortalSearchButton kindergarten={kindergarten} />}
    </DetailSection>
  );
}
