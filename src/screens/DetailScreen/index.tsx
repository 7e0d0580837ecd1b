import {useAtomValue} from 'jotai';
import {memo, type ReactElement, useState} from 'react';

import {searchCentreAtom} from '@/atoms/searchCentre';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen, ScreenScrollView} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useKindergarten} from '@/hooks/useKindergarten';
import type {ScreenProps} from '@/navigation/routes';
import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';
import {computeDistanceM, hasCoordinates} from '@naranhi/core/rules/distance';

import {CompareBar} from './components/CompareBar';
import {DetailPlaceholder} from './components/DetailPlaceholder';
import {SaveButton} from './components/SaveButton';
import {ClassroomSection} from './sections/ClassroomSection';
import {ContactSection} from './sections/ContactSection';
import {EnrolmentSection} from './sections/EnrolmentSection';
import {FacilitiesSection} from './sections/FacilitiesSection';
import {LinksSection} from './sections/LinksSection';
import {ReviewsSection} from './sections/ReviewsSection';
import {SafetySection} from './sections/SafetySection';
import {StaffSection} from './sections/StaffSection';
import {TitleSection} from './sections/TitleSection';

const TITLE_SCROLL_OFFSET = 64;

export function DetailScreen({route: {params}}: ScreenProps<'Detail'>): ReactElement {
  const query = useKindergarten(params.id);
  const centre = useAtomValue(searchCentreAtom);
  const [isTitleScrolledOut, setIsTitleScrolledOut] = useState(false);

  const kindergarten = query.data;
  const {name, type} = kindergarten ?? params;
  const distanceM =
    centre && kindergarten && hasCoordinates(kindergarten)
      ? computeDistanceM(centre, kindergarten)
      : params.distanceM;

  return (
    <Screen>
      <TopBar exitButton="back" title={isTitleScrolledOut ? name : undefined}>
        {kindergarten && <SaveButton kindergarten={kindergarten} />}
      </TopBar>
      <OfflineBanner />
      <ScreenScrollView
        scrollEventThrottle={50}
        onScroll={event =>
          setIsTitleScrolledOut(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }>
        <TitleSection
          name={name}
          type={type}
          kind={kindergarten?.kind ?? null}
          distanceM={distanceM}
        />
        {kindergarten ? (
          <Sections kindergarten={kindergarten} />
        ) : (
          <DetailPlaceholder query={query} />
        )}
      </ScreenScrollView>
      {kindergarten && <CompareBar kindergarten={kindergarten} />}
    </Screen>
  );
}

const Sections = memo(function Sections({
  kindergarten,
}: {
  kindergarten: KindergartenDetail;
}): ReactElement {
  return (
    <>
      <ContactSection kindergarten={kindergarten} />
      <EnrolmentSection kindergarten={kindergarten} />
      <ClassroomSection kindergarten={kindergarten} />
      <StaffSection kindergarten={kindergarten} />
      <FacilitiesSection kindergarten={kindergarten} />
      <SafetySection kindergarten={kindergarten} />
      <LinksSection kindergarten={kindergarten} />
      <ReviewsSection kindergarten={kindergarten} />
    </>
  );
});
