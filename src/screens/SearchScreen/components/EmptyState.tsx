import {useQuery} from '@tanstack/react-query';
import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import SearchIllustration from '@/assets/illustrations/search.svg';
import {Button} from '@/components/Button';
import {SectionDivider} from '@/components/layout';
import {LoadErrorBanner} from '@/components/LoadErrorBanner';
import {ScreenScrollView} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';
import {TermLabel} from '@/components/TermLabel';
import {Text} from '@/components/Text';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useToast} from '@/hooks/useToast';
import {useServices} from '@/services/Services';
import {spacing} from '@/theme/theme';
import {countActiveFilters} from '@naranhi/core/rules/filters';

import {filterSelectionAtom} from '../atoms';
import {useResultActions} from '../hooks/useResultActions';
import {ResultRow} from '../list/ResultRow';
import {createParameters, EMPTY_FILTER_SELECTION, type SearchRequest} from '../searchRequest';

export function EmptyState({request}: {request: SearchRequest}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [selection, setSelection] = useAtom(filterSelectionAtom);

  /** The birth year is stored, so it is cleared only once no other filter is left. */
  function resetFilters(): void {
    if (countActiveFilters(selection.filters) > 0) setSelection({...selection, filters: {}});
    else if (selection.childProfile) setSelection(EMPTY_FILTER_SELECTION);
    else showToast(t('search.empty.noFilters'));
  }

  return (
    <ScreenScrollView>
      <StateMessage illustration={SearchIllustration} title={t('search.empty.title')}>
        <Button
          label={t('search.empty.resetFilters')}
          variant="outlined"
          size="medium"
          disabled={!isOnline}
          onPress={resetFilters}
        />
      </StateMessage>
      <NearestSection request={request} />
    </ScreenScrollView>
  );
}

function NearestSection({request}: {request: SearchRequest}): ReactElement | null {
  const {t} = useTranslation();
  const {api} = useServices();
  const actions = useResultActions(request.childClass);
  const parameters = createParameters(request);
  const {
    data: results,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['nearest', parameters],
    queryFn: ({signal}) => api.findNearest(parameters, signal),
    select: response => response.kindergartens,
  });
  if (isError) return <LoadErrorBanner onRetry={refetch} />;
  if (!results?.length) return null;

  return (
    <>
      <SectionDivider />
      <Heading>
        <Text role="heading" variant="bodyStrong">
          {t('search.empty.nearest')}
        </Text>
        <TermLabel terms={results.map(result => result.dataTerm)} />
      </Heading>
      {results.map(result => (
        <ResultRow
          key={result.id}
          result={result}
          childClass={request.childClass}
          actions={actions}
        />
      ))}
    </>
  );
}

const Heading = styled.View`
  padding: ${spacing.lg}px ${spacing.gutter}px;
`;
