import {runInNewContext} from 'node:vm';

import {fireEvent, render, screen} from '@testing-library/react-native';
import {Linking, NativeModules} from 'react-native';

import {NativeBrowserView} from '@/services/browser/NativeBrowserView';

import {describePlatform} from '../platform';

const PAGE_URL = 'https://blog.example.com/1';
const onStateChange = jest.fn();
const onLoadError = jest.fn();

function getNativeWebView() {
  return screen.UNSAFE_root.find(node => node.type === 'RNCWebView');
}

function emitNativeEvent(eventName: string, nativeEvent: object) {
  fireEvent(getNativeWebView(), eventName, {
    nativeEvent,
    persist: jest.fn(),
    isDefaultPrevented: () => false,
  });
}

beforeEach(() => {
  render(
    <NativeBrowserView
      ref={null}
      initialUrl={PAGE_URL}
      isUrlAllowed={url => url.startsWith('https:')}
      onStateChange={onStateChange}
      onLoadError={onLoadError}
    />,
  );
});

test.each([
  ['https://cafe.example.com/2', true],
  ['intent://open#Intent;package=com.example;end', false],
  ['market://details?id=com.example', false],
  ['tel:0200000100', false],
])('asks isUrlAllowed about %s and never offers it to another app', (url, isAllowed) => {
  emitNativeEvent('shouldStartLoadWithRequest', {url, lockIdentifier: 1});

  const {shouldStartLoadWithLockIdentifier} = NativeModules.RNCWebViewModule;
  expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(isAllowed, 1);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('reports the state of a loaded page', () => {
  emitNativeEvent('loadingFinish', {url: PAGE_URL, loading: false, canGoBack: true});

  expect(onStateChange).toHaveBeenCalledWith({url: PAGE_URL, isLoading: false, canGoBack: true});
});

test('reports a failed load', () => {
  emitNativeEvent('loadingError', {url: PAGE_URL, code: -2, description: 'Name not resolved'});

  expect(onLoadError).toHaveBeenCalled();
});

describePlatform('android', () => {
  test('disables geolocation', () => {
    expect(getNativeWebView().props.geolocationEnabled).toBe(false);
  });

  test('reports a terminated renderer as a failed load', () => {
    emitNativeEvent('renderProcessGone', {didCrash: true});

    expect(onLoadError).toHaveBeenCalled();
  });
});

describePlatform('ios', () => {
  function runInjectedScript() {
    const page = {
      Navigator: {prototype: {geolocation: {}}},
      document: {documentElement: {style: {}}},
    };
    runInNewContext(getNativeWebView().props.injectedJavaScriptBeforeContentLoaded, page);
    return page;
  }

  test('removes the geolocation API before the page loads', () => {
    expect(runInjectedScript().Navigator.prototype).not.toHaveProperty('geolocation');
  });

  test('disables the long-press menu', () => {
    expect(runInjectedScript().document.documentElement.style).toEqual({
      webkitTouchCallout: 'none',
    });
  });

  test('reports a terminated renderer as a failed load', () => {
    emitNativeEvent('contentProcessDidTerminate', {});

    expect(onLoadError).toHaveBeenCalled();
  });
});
