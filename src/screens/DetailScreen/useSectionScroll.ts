import {type RefObject, useCallback, useRef, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent, ScrollView} from 'react-native';

import {sizes} from '@/theme/theme';

export const SECTION_NAMES = ['enrolment', 'classrooms', 'staff', 'facilities', 'reviews'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

const TITLE_HEIGHT = 64;
/** A section is active once its top is this close to the top of the viewport. */
const ACTIVATION_DISTANCE = 120;

interface SectionScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** null while the title is in view. */
  activeSection: SectionName | null;
  setSectionOffset: (section: SectionName, offset: number) => void;
  scrollToSection: (section: SectionName) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Links the section tabs to the scroll position. */
export function useSectionScroll(): SectionScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef({enrolment: 0, classrooms: 0, staff: 0, facilities: 0, reviews: 0});
  const [activeSection, setActiveSection] = useState<SectionName | null>(null);

  const setSectionOffset = useCallback((section: SectionName, offset: number) => {
    offsetsRef.current[section] = offset;
  }, []);

  return {
    scrollViewRef,
    activeSection,
    setSectionOffset,
    scrollToSection: section =>
      scrollViewRef.current?.scrollTo({
        y: offsetsRef.current[section] - sizes.touchTarget + sizes.band,
      }),
    handleScroll: event =>
      setActiveSection(findActiveSection(event.nativeEvent, offsetsRef.current)),
  };
}

function findActiveSection(
  {contentOffset, contentSize, layoutMeasurement}: NativeScrollEvent,
  offsets: Record<SectionName, number>,
): SectionName | null {
  if (contentOffset.y < TITLE_HEIGHT) return null;
  // A short last section never reaches the top of the viewport.
  if (contentOffset.y + layoutMeasurement.height >= contentSize.height - 1) return 'reviews';
  const passedSections = SECTION_NAMES.filter(
    section => offsets[section] <= contentOffset.y + ACTIVATION_DISTANCE,
  );
  return passedSections.at(-1) ?? 'enrolment';
}
