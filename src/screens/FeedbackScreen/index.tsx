import {useMutation} from '@tanstack/react-query';
import {atom, useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {BottomBar, Column} from '@/components/layout';
import {Screen, ScreenScrollView} from '@/components/Screen';
import {Text} from '@/components/Text';
import {TopBar} from '@/components/TopBar';
import {useToast} from '@/hooks/useToast';
import type {ScreenProps} from '@/navigation/routes';
import {useServices} from '@/services/Services';
import {radii, spacing, typography} from '@/theme/theme';
import {MAX_FEEDBACK_LENGTH} from '@naranhi/core/api/feedback';

const INPUT_HEIGHT = 180;

// Outlives the screen, so that going back does not discard typed text.
const draftAtom = atom('');

export function FeedbackScreen({navigation}: ScreenProps<'Feedback'>): ReactElement {
  const {t} = useTranslation();
  const {api} = useServices();
  const showToast = useToast();
  const [draft, setDraft] = useAtom(draftAtom);
  const mutation = useMutation({
    mutationFn: (text: string) => api.sendFeedback(text),
    // Fails at once when offline. The default would queue the request.
    networkMode: 'always',
    onSuccess: outcome => {
      if (outcome !== 'sent') return;
      setDraft('');
      showToast(t('settings.feedback.sent'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <Screen hasTextInput>
      <TopBar exitButton="back" title={t('settings.feedback.title')} />
      {mutation.isError && <Banner tone="danger" message={t('settings.feedback.failed')} />}
      {mutation.data === 'rate_limited' && (
        <Banner tone="warning" message={t('settings.feedback.rateLimited')} />
      )}
      <ScreenScrollView>
        <Form $gap="sm">
          <Text variant="bodyStrong">{t('settings.feedback.label')}</Text>
          <Input
            aria-label={t('settings.feedback.label')}
            multiline
            textAlignVertical="top"
            maxLength={MAX_FEEDBACK_LENGTH}
            readOnly={mutation.isPending}
            style={typography.body}
            value={draft}
            onChangeText={setDraft}
          />
          <Text variant="caption" color="tertiaryText" align="right">
            {draft.length} / {MAX_FEEDBACK_LENGTH}
          </Text>
          <Text variant="bodySmall" color="secondaryText">
            {t('settings.feedback.hint')}
          </Text>
        </Form>
      </ScreenScrollView>
      <BottomBar>
        <Column $grow>
          <Button
            label={t('settings.feedback.send')}
            disabled={draft.trim() === ''}
            isBusy={mutation.isPending}
            onPress={() => mutation.mutate(draft)}
          />
        </Column>
      </BottomBar>
    </Screen>
  );
}

const Form = styled(Column)`
  padding: ${spacing.md}px ${spacing.gutter}px;
`;

const Input = styled.TextInput`
  height: ${INPUT_HEIGHT}px;
  padding: ${spacing.md}px;
  border-radius: ${radii.control}px;
  color: ${({theme}) => theme.colors.text};
  background-color: ${({theme}) => theme.colors.fill};
`;
