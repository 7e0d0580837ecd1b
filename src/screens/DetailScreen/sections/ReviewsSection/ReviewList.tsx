import {Fragment, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Divider} from '@/components/layout';
import {Text} from '@/components/Text';
import type {Review} from '@naranhi/core/api/reviews';

import {ReviewCard} from './ReviewCard';

const COLLAPSED_REVIEW_COUNT = 5;

export function ReviewList({reviews}: {reviews: Review[]}): ReactElement {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReviews = isExpanded ? reviews : reviews.slice(0, COLLAPSED_REVIEW_COUNT);
  const hiddenCount = reviews.length - visibleReviews.length;

  return (
    <>
      {visibleReviews.map(review => (
        <Fragment key={review.id}>
          <ReviewCard review={review} />
          <Divider />
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={t('reviews.showMore', {value: hiddenCount})}
          variant="tinted"
          size="medium"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text variant="caption" color="tertiaryText">
        {t('reviews.note')}
      </Text>
    </>
  );
}
