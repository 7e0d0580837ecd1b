import ClearIcon from 'lucide-static/icons/circle-x.svg';
import SearchIcon from 'lucide-static/icons/search.svg';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {Row} from '@/components/layout';
import {SearchFieldFrame} from '@/components/SearchFieldFrame';
import {sizes, spacing, typography} from '@/theme/theme';
import {MAX_QUERY_LENGTH} from '@naranhi/core/api/suggestions';

// No line height, because on iOS it shifts single-line text off centre.
const INPUT_FONT = {fontFamily: typography.body.fontFamily, fontSize: typography.body.fontSize};

/** The input is uncontrolled, because writing `value` back can interrupt Hangul composition. */
export function QueryField({onChangeText}: {onChangeText: (text: string) => void}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(false);

  function reportText(text: string): void {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    reportText('');
  }

  return (
    <Container>
      <SearchFieldFrame>
        <Icon source={SearchIcon} color="tertiaryText" />
        <Input
          ref={inputRef}
          style={INPUT_FONT}
          aria-label={t('address.field')}
          placeholder={t('address.field')}
          placeholderTextColor={colors.tertiaryText}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={2}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={reportText}
        />
        {hasText && (
          <IconButton
            source={ClearIcon}
            size="medium"
            color="tertiaryText"
            label={t('address.clearText')}
            onPress={clearText}
          />
        )}
      </SearchFieldFrame>
    </Container>
  );
}

const Container = styled(Row)`
  padding: ${spacing.xs}px ${spacing.gutter}px ${spacing.sm}px;
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${sizes.touchTarget}px;
  padding: 0 ${spacing.sm}px;
  color: ${({theme}) => theme.colors.text};
`;
