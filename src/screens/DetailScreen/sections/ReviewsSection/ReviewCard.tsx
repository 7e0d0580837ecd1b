import {useNavigation} from '@react-navigation/native';
import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {formatDate} from '@/format/dates';
import type {Review} from '@naranhi/core/api/reviews';

import {REVIEW_FLAGS, TrustBadge} from './TrustBadge';

export function ReviewCard({review}: {review: Review}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const date = review.postedAt ? formatDate(t, review.postedAt) : t('reviews.dateUnknown');
  const flags = REVIEW_FLAGS.filter(flag => review.flags[flag]);

  return (
    <Touchable role="link" onPress={() => navigation.navigate('Browser', {url: review.url})}>
      <Column $gap="sm">
        <Column $gap="xs">
          <Text variant="caption" color="tertiaryText">
            {t(`reviews.sourceTypes.${review.sourceType}`)} · {date}
          </Text>
          <Text variant="bodyStrong">{review.title}</Text>
          <Text variant="bodySmall" color="secondaryText" numberOfLines={3}>
            {review.snippet}
          </Text>
        </Column>
        {flags.length > 0 && (
          <Row $wrap $gap="xs">
            {flags.map(flag => (
              <TrustBadge key={flag} flag={flag} />
            ))}
          </Row>
        )}
        <Row $gap="xxs">
          <Text variant="caption" color="tertiaryText">
            {t(`reviews.credits.${review.provider}`)} · {review.sourceName}
          </Text>
          <Icon source={ChevronIcon} size="small" color="tertiaryText" />
        </Row>
      </Column>
    </Touchable>
  );
}
