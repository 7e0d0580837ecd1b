import {useAtomValue} from 'jotai';
import {type ReactElement, useDeferredValue} from 'react';

import {searchCentreAtom} from '@/atoms/searchCentre';
import {Column} from '@/components/layout';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen, ScreenScrollView} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useKindergarten} from '@/hooks/useKindergarten';
import type {ScreenProps} from '@/navigation/routes';
import {computeDistanceM, hasCoordinates} from '@naranhi/core/rules/distance';

import {CompareBar} from './components/CompareBar';
import {DetailPlaceholder} from './components/DetailPlaceholder';
import {SaveButton} from './components/SaveButton';
import {SectionTabs} from './components/SectionTabs';
import {Sections} from './sections/Sections';
import {TitleSection} from './sections/TitleSection';
import {useSectionScroll} from './useSectionScroll';

export function DetailScreen({route: {params}}: ScreenProps<'Detail'>): ReactElement {
  // The first frame has only the title, so that it appears at once. The rest follows in the next.
  const isFirstFrame = useDeferredValue(false, true);
  const query = useKindergarten(params.id);
  const centre = useAtomValue(searchCentreAtom);
  const {scrollViewRef, activeSection, setSectionOffset, scrollToSection, handleScroll} =
    useSectionScroll();

  const kindergarten = isFirstFrame ? undefined : query.data;
  const {name, type} = kindergarten ?? params;
  const distanceM =
    centre && kindergarten && hasCoordinates(kindergarten)
      ? computeDistanceM(centre, kindergarten)
      : params.distanceM;

  return (
    <Screen>
      <TopBar exitButton="back" title={activeSection ? name : undefined}>
        {kindergarten && <SaveButton kindergarten={kindergarten} />}
      </TopBar>
      <OfflineBanner />
      <Column $grow>
        <ScreenScrollView ref={scrollViewRef} scrollEventThrottle={16} onScroll={handleScroll}>
          <TitleSection
            name={name}
            type={type}
            kind={kindergarten?.kind ?? null}
            distanceM={distanceM}
          />
          {kindergarten && (
            <Sections kindergarten={kindergarten} onSectionLayout={setSectionOffset} />
          )}
          {!kindergarten && !isFirstFrame && <DetailPlaceholder query={query} />}
        </ScreenScrollView>
        {kindergarten && activeSection && (
          <SectionTabs activeSection={activeSection} onSelect={scrollToSection} />
        )}
      </Column>
      {kindergarten && <CompareBar kindergarten={kindergarten} />}
    </Screen>
  );
}
