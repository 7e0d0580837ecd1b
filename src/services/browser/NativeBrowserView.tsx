import {type ReactElement, useImperativeHandle, useRef} from 'react';
import {WebView} from 'react-native-webview';

import type {BrowserViewProps} from './BrowserView';

// WebView hands a URL outside its whitelist to another app. With "*", `isUrlAllowed` decides instead.
const ALL_ORIGINS = ['*'];

// iOS has no props for these. A page could use the app's location permission, and the long-press
// menu offers to save an image, which needs a permission that the app does not declare.
const RESTRICTION_SCRIPT = `
  delete Navigator.prototype.geolocation;
  document.documentElement.style.webkitTouchCallout = 'none';
  true;
`;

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
      injectedJavaScriptBeforeContentLoaded={RESTRICTION_SCRIPT}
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
