import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {Icon, type SvgSource} from '@/components/Icon';
import {Column} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useIsOnline} from '@/hooks/useIsOnline';
import {type ColorName, sizes, spacing} from '@/theme/theme';

interface SuggestionRowProps {
  icon: SvgSource;
  iconColor?: ColorName;
  title: string;
  /** Emphasised where it occurs in `title`. */
  query?: string;
  detail?: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** Disabled offline, because every row leads to a new request. */
export function SuggestionRow({
  icon,
  iconColor = 'tertiaryText',
  title,
  query = '',
  detail,
  accessibilityLabel,
  onPress,
}: SuggestionRowProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Container aria-label={accessibilityLabel} disabled={!isOnline} onPress={onPress}>
      <Icon source={icon} color={iconColor} />
      <Column $grow>
        <HighlightedText text={title} query={query} />
        {detail !== undefined && (
          <Text variant="caption" color="tertiaryText">
            {detail}
          </Text>
        )}
      </Column>
    </Container>
  );
}

function HighlightedText({text, query}: {text: string; query: string}): ReactElement {
  const startIndex = text.indexOf(query);
  if (query === '' || startIndex === -1) return <Text>{text}</Text>;
  return (
    <Text>
      {text.slice(0, startIndex)}
      <Text variant="bodyStrong" color="accent">
        {query}
      </Text>
      {text.slice(startIndex + query.length)}
    </Text>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${sizes.largeButton}px;
  padding: ${spacing.sm}px 0;
`;
