import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {Banner} from '@/components/Banner';
import {Column, Row} from '@/components/layout';
import {TermLabel} from '@/components/TermLabel';
import {Text} from '@/components/Text';
import {spacing} from '@/theme/theme';

import type {CompletedSearch} from '../searchRequest';
import {formatWidenedMessage} from '../widenedMessage';

export interface ResultsProps {
  search: CompletedSearch;
  /** A newer search is about to replace `search`. */
  isLoading: boolean;
}

/** The caveats, count and term above the list or map. `children` go at the trailing edge. */
export function ResultSummary({
  search,
  isLoading,
  children,
}: ResultsProps & {children?: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {centre} = search.request;
  const {kindergartens, effectiveRadiusKm} = search.response;
  const widenedMessage = formatWidenedMessage(t, search);
  const countText = t('search.resultCount', {
    value: kindergartens.length,
    radiusKm: effectiveRadiusKm,
  });

  return (
    <>
      {centre.source === 'gps' && centre.isApproximate && (
        <Banner message={t('location.approximate')} />
      )}
      {widenedMessage !== null && <Banner message={widenedMessage} tone="accent" />}
      <Container $wrap>
        <Figures>
          <Row $gap="sm" aria-live="polite">
            <Text variant="labelStrong">{isLoading ? t('search.searching') : countText}</Text>
            {isLoading && <ActivityIndicator aria-hidden color={colors.accent} />}
          </Row>
          <TermLabel terms={kindergartens.map(result => result.dataTerm)} />
        </Figures>
        {children}
      </Container>
    </>
  );
}

const Container = styled(Row)`
  justify-content: space-between;
  column-gap: ${spacing.sm}px;
  padding: 0 ${spacing.gutter}px;
`;

const Figures = styled(Column)`
  flex-shrink: 1;
  padding: ${spacing.md}px 0;
`;
