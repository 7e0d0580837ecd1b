import PreviousIcon from 'lucide-static/icons/arrow-left.svg';
import ExternalIcon from 'lucide-static/icons/external-link.svg';
import {type ReactElement, useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Linking} from 'react-native';
import {useTheme} from 'styled-components/native';

import ErrorIllustration from '@/assets/illustrations/error.svg';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {Screen, ScreenScrollView} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';
import {useAndroidBackHandler} from '@/hooks/useAndroidBackHandler';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useToast} from '@/hooks/useToast';
import type {BrowserViewHandle} from '@/services/browser/BrowserView';
import {useServices} from '@/services/Services';

import {HostBar} from './HostBar';
import {useBrowserPage} from './useBrowserPage';
import {isWebUrl} from './webUrl';

export function WebPage({url}: {url: string}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {BrowserView} = useServices();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const {page, updatePage, markFailed, reloadPage} = useBrowserPage(url);

  const viewRef = useRef<BrowserViewHandle>(null);
  const canGoBack = page.canGoBack && !page.hasFailed;
  const goBack = useCallback(() => viewRef.current?.goBack(), []);
  useAndroidBackHandler(canGoBack, goBack);

  function openSystemBrowser(): void {
    // The first page keeps its original scheme, because the site may lack HTTPS.
    Linking.openURL(page.canGoBack ? page.url : url).catch(() => showToast(t('browser.openError')));
  }

  if (page.hasFailed) {
    return (
      <Screen>
        <HostBar url={page.url} />
        <ScreenScrollView>
          <StateMessage
            illustration={ErrorIllustration}
            title={t('browser.loadError')}
            description={t(isOnline ? 'browser.loadErrorHint' : 'browser.offlineHint')}>
            {isOnline && (
              <Button
                label={t('browser.openExternally')}
                size="medium"
                onPress={openSystemBrowser}
              />
            )}
            <Button
              label={t('common.retry')}
              variant="outlined"
              size="medium"
              onPress={reloadPage}
            />
          </StateMessage>
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <HostBar url={page.url}>
        {page.isLoading && (
          <ActivityIndicator
            accessible
            accessibilityLabel={t('common.loading')}
            color={colors.accent}
          />
        )}
        {canGoBack && (
          <IconButton source={PreviousIcon} label={t('browser.previousPage')} onPress={goBack} />
        )}
        <IconButton
          source={ExternalIcon}
          size="medium"
          label={t('browser.openExternally')}
          onPress={openSystemBrowser}
        />
      </HostBar>
      <BrowserView
        ref={viewRef}
        initialUrl={page.initialUrl}
        isUrlAllowed={isWebUrl}
        onStateChange={updatePage}
        onLoadError={markFailed}
      />
    </Screen>
  );
}
