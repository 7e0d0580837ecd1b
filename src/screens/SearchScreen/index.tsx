import type {ReactElement} from 'react';

import {Screen} from '@/components/Screen';

import {LocationSettingsPrompt} from './components/LocationSettingsPrompt';
import {SearchBody} from './components/SearchBody';
import {SearchHeader} from './components/SearchHeader';
import {StatusBanners} from './components/StatusBanners';
import {useDisplayedSearch} from './hooks/useDisplayedSearch';

export function SearchScreen(): ReactElement {
  return (
    <Screen isTab>
      <SearchHeader />
      <SearchResults />
      <LocationSettingsPrompt />
    </Screen>
  );
}

/** Separate from the screen, so that a request's progress does not render the header again. */
function SearchResults(): ReactElement {
  const displayedSearch = useDisplayedSearch();
  return (
    <>
      <StatusBanners {...displayedSearch} />
      <SearchBody {...displayedSearch} />
    </>
  );
}
