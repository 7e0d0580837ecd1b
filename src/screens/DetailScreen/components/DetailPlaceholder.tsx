import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import ErrorIllustration from '@/assets/illustrations/error.svg';
import SearchIllustration from '@/assets/illustrations/search.svg';
import {Button} from '@/components/Button';
import {Skeleton} from '@/components/Skeleton';
import {StateMessage} from '@/components/StateMessage';
import {spacing} from '@/theme/theme';

/** What Detail shows under the title while there is no record. */
export function DetailPlaceholder({query}: {query: UseQueryResult}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (query.data === null) {
    return (
      <StateMessage
        illustration={SearchIllustration}
        title={t('detail.notFound')}
        description={t('detail.notFoundDescription')}>
        <Button
          label={t('common.close')}
          variant="outlined"
          size="medium"
          onPress={() => navigation.goBack()}
        />
      </StateMessage>
    );
  }
  if (query.isPaused)
    return <StateMessage illustration={ErrorIllustration} title={t('detail.offline')} />;
  if (query.isError) {
    return (
      <StateMessage illustration={ErrorIllustration} title={t('common.loadError')}>
        <Button label={t('common.retry')} size="medium" onPress={() => query.refetch()} />
      </StateMessage>
    );
  }
  return (
    <SkeletonList accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton $widthPercent={80} $height={20} />
      <Skeleton $widthPercent={50} $height={20} />
      <Skeleton $widthPercent={40} $height={20} />
      <Skeleton $widthPercent={100} $height={220} />
      <Skeleton $widthPercent={100} $height={140} />
    </SkeletonList>
  );
}

const SkeletonList = styled.View`
  gap: ${spacing.md}px;
  padding: 0 ${spacing.gutter}px;
`;
