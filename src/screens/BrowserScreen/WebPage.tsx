import PreviousIcon from 'lucide-static/icons/arrow-left.svg';
import ExternalIcon from 'lucide-static/icons/external-link.svg';
import {type ReactElement, useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Linking} from 'react-native';
import {useTheme} from 'styled-components/native';

import ErrorIllustration from '@/assets/illustrations/error.svg';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {Divider} from '@/components/layout';
import {Screen, ScreenScrollView} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';
import {TopBar} from '@/components/TopBar';
import {useAndroidBackHandler} from '@/hooks/useAndroidBackHandler';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useToast} from '@/hooks/useToast';
import type {BrowserViewHandle} from '@/services/browser/BrowserView';
import {useServices} from '@/services/Services';

import {useBrowserPage} from './useBrowserPage';
import {getWebHost, isWebUrl} from './webUrl';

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
    Linking.openURL(page.url).catch(() => showToast(t('browser.openError')));
  }

  if (page.hasFailed) {
    return (
      <Screen>
        <TopBar title={getWebHost(page.url)} exitButton="close" />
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
      <TopBar title={getWebHost(page.url)} exitButton="close">
        {page.isLoading && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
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
      </TopBar>
      <Divider />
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
