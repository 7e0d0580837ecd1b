import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Linking} from 'react-native';
import {ThemeProvider} from 'styled-components/native';

import {useAndroidBackHandler} from '@/hooks/useAndroidBackHandler';
import {createI18n} from '@/i18n/i18n';
import type {StackRoutes} from '@/navigation/routes';
import type {BrowserViewProps} from '@/services/browser/BrowserView';
import {type Services, ServicesContext} from '@/services/Services';
import {lightTheme} from '@/theme/theme';

import {BrowserScreen} from '.';

jest.mock('@/hooks/useAndroidBackHandler');
jest.useFakeTimers();

const Stack = createNativeStackNavigator<StackRoutes>();
const goBack = jest.fn();
const BrowserView = jest.fn(function BrowserViewStub({ref}: BrowserViewProps) {
  useImperativeHandle(ref, () => ({goBack}));
  return null;
});

function renderScreen(url: string): void {
  const services: Partial<Services> = {BrowserView};
  render(
    <ServicesContext value={services as Services}>
      <I18nextProvider i18n={createI18n('en')}>
        <ThemeProvider theme={lightTheme}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Browser" component={BrowserScreen} initialParams={{url}} />
            </Stack.Navigator>
          </NavigationContainer>
        </ThemeProvider>
      </I18nextProvider>
    </ServicesContext>,
  );
}

function getViewProps(): BrowserViewProps {
  return BrowserView.mock.lastCall![0];
}

test('loads an http URL over HTTPS', () => {
  renderScreen('http://example.com/');
  expect(getViewProps().initialUrl).toBe('https://example.com/');
});

test('opens the original URL of a failed page in the system browser', () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  renderScreen('http://example.com/');
  act(() =>
    getViewProps().onStateChange({url: 'https://example.com/', isLoading: true, canGoBack: false}),
  );
  act(() => getViewProps().onLoadError());
  fireEvent.press(screen.getByText('Open in your browser'));
  expect(Linking.openURL).toHaveBeenCalledWith('http://example.com/');
});

test('does not load a URL of another scheme', () => {
  renderScreen('intent://open');
  expect(BrowserView).not.toHaveBeenCalled();
  expect(screen.getByText('Only web addresses open here')).toBeTruthy();
});

test("Android's back button goes to the previous page when there is one", () => {
  renderScreen('https://example.com/');
  act(() =>
    getViewProps().onStateChange({url: 'https://example.com/2', isLoading: false, canGoBack: true}),
  );
  const [isEnabled, onBack] = jest.mocked(useAndroidBackHandler).mock.lastCall!;
  onBack();
  expect(isEnabled).toBe(true);
  expect(goBack).toHaveBeenCalledTimes(1);
});

test("Android's back button is left to the navigator on the first page", () => {
  renderScreen('https://example.com/');
  expect(useAndroidBackHandler).toHaveBeenLastCalledWith(false, expect.any(Function));
});
