import {type ReactElement, useImperativeHandle, useRef} from 'react';
import {WebView} from 'react-native-webview';

import type {BrowserViewProps} from './BrowserView';

// WebView hands a URL outside its whitelist to another app. With "*", `isUrlAllowed` decides instead.
const ALL_ORIGINS = ['*'];

// `geolocationEnabled` is Android-only. On iOS a page could prompt with the app's permission.
const REMOVE_GEOLOCATION_SCRIPT = 'delete Navigator.prototype.geolocation; true;';

export function NativeBrowserView({
  ref,
  initialUrl,
  isUrlAllowed,
  onStateChange,
  onLoadError,
}: BrowserViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({goBack: () => webViewRef.current?.goBack()}));

  return (
    <WebView
      ref={webViewRef}
      source={{uri: initialUrl}}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({url}) => isUrlAllowed(url)}
      // A second window would be invisible on Android and would bypass `isUrlAllowed`.
      setSupportMultipleWindows={false}
      incognito
      allowsLinkPreview={false}
      mediaCapturePermissionGrantType="deny"
      geolocationEnabled={false}
      injectedJavaScriptBeforeContentLoaded={REMOVE_GEOLOCATION_SCRIPT}
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
      onNavigationStateChange={({url, loading, canGoBack}) =>
        onStateChange({url, isLoading: loading, canGoBack})
      }
      onError={onLoadError}
      onRenderProcessGone={onLoadError}
      onContentProcessDidTerminate={onLoadError}
    />
  );
}
