import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';

import {SECTION_NAMES, type SectionName} from '../useSectionScroll';
import {ClassroomSection} from './ClassroomSection';
import {ContactSection} from './ContactSection';
import {EnrolmentSection} from './EnrolmentSection';
import {FacilitiesSection} from './FacilitiesSection';
import {LinksSection} from './LinksSection';
import {ReviewsSection} from './ReviewsSection';
import {SafetySection} from './SafetySection';
import {StaffSection} from './StaffSection';

interface SectionsProps {
  kindergarten: KindergartenDetail;
  onSectionLayout: (section: SectionName, offset: number) => void;
}

/** Memoised, because the screen renders again whenever the active tab changes. */
export const Sections = memo(function Sections({
  kindergarten,
  onSectionLayout,
}: SectionsProps): ReactElement {
  const contents: Record<SectionName, ReactElement> = {
    enrolment: <EnrolmentSection kindergarten={kindergarten} />,
    classrooms: <ClassroomSection kindergarten={kindergarten} />,
    staff: <StaffSection kindergarten={kindergarten} />,
    facilities: (
      <>
        <FacilitiesSection kindergarten={kindergarten} />
        <SafetySection kindergarten={kindergarten} />
        <LinksSection kindergarten={kindergarten} />
      </>
    ),
    reviews: <ReviewsSection kindergarten={kindergarten} />,
  };

  return (
    <>
      <ContactSection kindergarten={kindergarten} />
      {SECTION_NAMES.map(section => (
        <View
          key={section}
          onLayout={event => onSectionLayout(section, event.nativeEvent.layout.y)}>
          {contents[section]}
        </View>
      ))}
    </>
  );
});
