import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {spacing} from '@/theme/theme';

import {SECTION_NAMES, type SectionName} from '../useSectionScroll';

interface SectionTabsProps {
  activeSection: SectionName;
  onSelect: (section: SectionName) => void;
}

/** Lies over the top of the scroll view. Android drops taps inside a sticky header. */
export function SectionTabs({activeSection, onSelect}: SectionTabsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Container
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{flexGrow: 1}}>
      {SECTION_NAMES.map(section => {
        const isActive = section === activeSection;
        return (
          <Tab
            key={section}
            role="tab"
            aria-selected={isActive}
            $isActive={isActive}
            onPress={() => onSelect(section)}>
            <Text variant="labelStrong" color={isActive ? 'text' : 'tertiaryText'}>
              {t(`detail.tabs.${section}`)}
            </Text>
          </Tab>
        );
      })}
    </Container>
  );
}

const Container = styled.ScrollView`
  position: absolute;
  top: -1px;
  width: 100%;
  border-bottom-width: 1px;
  border-bottom-color: ${({theme}) => theme.colors.line};
  background-color: ${({theme}) => theme.colors.surface};
`;

const Tab = styled(Touchable)<{$isActive: boolean}>`
  flex-grow: 1;
  align-items: center;
  padding: 0 ${spacing.sm}px;
  border-bottom-width: 2px;
  border-bottom-color: ${({theme, $isActive}) => theme.colors[$isActive ? 'text' : 'surface']};
`;
