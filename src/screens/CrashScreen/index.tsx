import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import ErrorIllustration from '@/assets/illustrations/error.svg';
import {Button} from '@/components/Button';
import {Screen, ScreenScrollView} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <StateMessage
          illustration={ErrorIllustration}
          title={t('common.crash.title')}
          description={t('common.crash.description')}>
          <Button label={t('common.crash.restart')} onPress={resetErrorBoundary} />
        </StateMessage>
      </ScreenScrollView>
    </Screen>
  );
}
