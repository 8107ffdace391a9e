import { useImperativeHandle, type ComponentProps } from 'react';
import { View } from 'react-native';
import type {
  WebViewErrorEvent,
  WebViewNavigationEvent,
} from 'react-native-webview/lib/WebViewTypes';

import type { WebViewComponent } from '../src/services/services';

/** Stands in for react-native-webview, which has no browser implementation. */
export function IframeWebView({
  ref,
  source,
  style,
  onLoad,
  onLoadEnd,
  onError,
}: ComponentProps<WebViewComponent>) {
  const url = source && 'uri' in source ? source.uri : undefined;

  useImperativeHandle(ref, () => ({
    // A page cannot read or change the history of a cross-origin frame.
    goBack: () => {},
  }));

  function handleLoad(): void {
    const event = { nativeEvent: { url, loading: false, canGoBack: false } };
    // A frame also fires `load` for the browser's error page.
    if (navigator.onLine) onLoad?.(event as WebViewNavigationEvent);
    else onError?.(event as WebViewErrorEvent);
    onLoadEnd?.(event as WebViewNavigationEvent);
  }

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        src={url}
        title={url}
        sandbox="allow-scripts"
        onLoad={handleLoad}
        style={{ flex: 1, border: 0, background: 'white' }}
      />
    </View>
  );
}
