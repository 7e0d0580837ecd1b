import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ErrorIllustration from '@/assets/illustrations/error.svg';
import {locationStatusAtom} from '@/atoms/location';
import {searchCentreAtom} from '@/atoms/searchCentre';
import {Button} from '@/components/Button';
import {ScreenScrollView} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';
import {useIsOnline} from '@/hooks/useIsOnline';

import {viewAtom} from '../atoms';
import type {DisplayedSearch} from '../hooks/useDisplayedSearch';
import {ListSkeleton} from '../list/ListSkeleton';
import {ResultList} from '../list/ResultList';
import {ResultMap} from '../map/ResultMap';
import {EmptyState} from './EmptyState';
import {StartState} from './StartState';

export function SearchBody({search, isLoading, isError, retry}: DisplayedSearch): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const view = useAtomValue(viewAtom);
  const centre = useAtomValue(searchCentreAtom);
  const isLocating = useAtomValue(locationStatusAtom) === 'locating';

  if (search?.response.kindergartens.length) {
    if (view === 'map') return <ResultMap search={search} isLoading={isLoading} />;
    // The distances in the rows would not match the address field.
    const isLoadingNewCentre = isLoading && search.request.centre !== centre;
    if (!isLoadingNewCentre) return <ResultList search={search} isLoading={isLoading} />;
  }

  if (isLoading) return <ListSkeleton label={t('search.searching')} />;
  if (isLocating) return <ListSkeleton label={t('location.locating')} />;
  if (search) return <EmptyState request={search.request} />;
  if (!isError) return <StartState />;

  return (
    <ScreenScrollView>
      <StateMessage illustration={ErrorIllustration} title={t('common.loadError')}>
        <Button label={t('common.retry')} size="medium" disabled={!isOnline} onPress={retry} />
      </StateMessage>
    </ScreenScrollView>
  );
}
