import { useImperativeHandle, type ComponentProps } from 'react';
import { View } from 'react-native';

import type { WebViewComponent } from '../../src/services/services';

export const webViewHandle = { goBack: jest.fn() };

/** Keeps its props on a view with the test ID `web-view`, so that tests can fire its events. */
export function FakeWebView({ ref, ...props }: ComponentProps<WebViewComponent>) {
  useImperativeHandle(ref, () => webViewHandle);
  return <View testID="web-view" {...props} />;
}
