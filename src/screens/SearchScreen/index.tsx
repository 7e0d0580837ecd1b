import type {ReactElement} from 'react';

import {Screen} from '@/components/Screen';

import {LocationSettingsPrompt} from './components/LocationSettingsPrompt';
import {SearchBody} from './components/SearchBody';
import {SearchHeader} from './components/SearchHeader';
import {StatusBanners} from './components/StatusBanners';
import {useDisplayedSearch} from './hooks/useDisplayedSearch';

export function SearchScreen(): ReactElement {
  const displayedSearch = useDisplayedSearch();
  return (
    <Screen isTab>
      <SearchHeader />
      <StatusBanners {...displayedSearch} />
      <SearchBody {...displayedSearch} />
      <LocationSettingsPrompt />
    </Screen>
  );
}
