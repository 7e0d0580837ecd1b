import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Button} from '@/components/Button';
import {Column} from '@/components/layout';
import {Skeleton} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {radii, spacing} from '@/theme/theme';

interface ReviewsMessageProps {
  text: string;
  onRetry?: () => void;
}

export function ReviewsMessage({text, onRetry}: ReviewsMessageProps): ReactElement {
  const {t} = useTranslation();
  return (
    <MessageBox role={onRetry && 'alert'}>
      <Text variant="label" color="secondaryText" align="center">
        {text}
      </Text>
      {onRetry && (
        <Button label={t('common.retry')} variant="outlined" size="medium" onPress={onRetry} />
      )}
    </MessageBox>
  );
}

export function ReviewsSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <Column $gap="sm" accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton $widthPercent={75} $height={22} />
      <Skeleton $widthPercent={100} $height={16} />
      <Skeleton $widthPercent={90} $height={16} />
      <Skeleton $widthPercent={40} $height={16} />
    </Column>
  );
}

const MessageBox = styled.View`
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.xl}px ${spacing.lg}px;
  border-radius: ${radii.card}px;
  background-color: ${({theme}) => theme.colors.fill};
`;
