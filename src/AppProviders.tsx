import {focusManager, onlineManager, QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createStore, Provider as StoreProvider, useAtomValue} from 'jotai';
import {type ReactElement, type ReactNode, useEffect, useMemo, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {AppState, StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ThemeProvider} from 'styled-components/native';

import {languageSettingAtom} from './atoms/preferences';
import {storageAtom} from './atoms/storedAtom';
import {createI18n, getDeviceLanguage} from './i18n/i18n';
import {type Services, ServicesContext} from './services/Services';
import {darkTheme, lightTheme} from './theme/theme';

const QUERY_STALE_TIME_MS = 5 * 60 * 1000;

export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [store] = useState(() => {
    const newStore = createStore();
    newStore.set(storageAtom, services.storage);
    return newStore;
  });
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const languageSetting = useAtomValue(languageSettingAtom, {store});
  const language = languageSetting === 'device' ? getDeviceLanguage() : languageSetting;
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(
    () => services.connectivity.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [services.connectivity],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <QueryClientProvider client={queryClient}>
              <I18nextProvider i18n={i18n}>
                <ThemeProvider theme={theme}>{children}</ThemeProvider>
              </I18nextProvider>
            </QueryClientProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function createQueryClient(): QueryClient {
  // No automatic retries: a failure is shown at once, with a Retry button.
  return new QueryClient({
    defaultOptions: {queries: {retry: false, staleTime: QUERY_STALE_TIME_MS}},
  });
}
