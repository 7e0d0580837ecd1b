import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {spacing} from '@/theme/theme';

import {Screen, ScreenScrollView} from './Screen';
import {Text} from './Text';
import {TopBar} from './TopBar';

interface ArticleProps {
  title: string;
  sections: {title: string; body: string}[];
}

/** A whole screen of titled paragraphs. */
export function Article({title, sections}: ArticleProps): ReactElement {
  return (
    <Screen>
      <TopBar exitButton="back" title={title} />
      <ScreenScrollView>
        {sections.map(section => (
          <Section key={section.title}>
            <Text role="heading" variant="bodyStrong">
              {section.title}
            </Text>
            <Text variant="bodySmall" color="secondaryText">
              {section.body}
            </Text>
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const Section = styled.View`
  gap: ${spacing.xs}px;
  padding: ${spacing.md}px ${spacing.gutter}px;
`;
