import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ErrorIllustration from '@/assets/illustrations/error.svg';
import {Screen, ScreenScrollView} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';
import {TopBar} from '@/components/TopBar';
import type {ScreenProps} from '@/navigation/routes';

import {WebPage} from './WebPage';
import {isWebUrl} from './webUrl';

export function BrowserScreen({route}: ScreenProps<'Browser'>): ReactElement {
  const {t} = useTranslation();
  if (isWebUrl(route.params.url)) return <WebPage url={route.params.url} />;

  return (
    <Screen>
      <TopBar exitButton="close" />
      <ScreenScrollView>
        <StateMessage illustration={ErrorIllustration} title={t('browser.unsupportedUrl')} />
      </ScreenScrollView>
    </Screen>
  );
}
