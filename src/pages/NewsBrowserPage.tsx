import * as Linking from 'expo-linking';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import type {
  ShouldStartLoadRequest,
  WebViewNavigation,
} from 'react-native-webview/lib/WebViewTypes';

import { BrowserHeader } from '../components/news/BrowserHeader';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { Screen } from '../components/ui/screen/Screen';
import { showToast } from '../components/ui/toast/toastStore';
import { useServices } from '../context/ServicesContext';
import { useIsOnline } from '../hooks/useIsOnline';
import type { PageProps } from '../navigation/routes';
import type { WebViewHandle } from '../services/services';
import { isWebUrl } from '../utils/webUrl';

/** The web view hands a URL outside this list to other apps, so `isAllowedRequest` filters instead. */
const ALL_ORIGINS = ['*'];

/** Pages build their embedded content in `about:blank` and `about:srcdoc` frames. */
function isAllowedRequest({ url, isTopFrame }: ShouldStartLoadRequest): boolean {
  return isWebUrl(url) || (isTopFrame === false && url.startsWith('about:'));
}

export function NewsBrowserPage({ navigation, route: { params } }: PageProps<'NewsBrowser'>) {
  const { t } = useTranslation(['home', 'common']);
  const { WebView } = useServices();
  const isOnline = useIsOnline();
  const webViewRef = useRef<WebViewHandle>(null);
  const [sourceUrl, setSourceUrl] = useState(params.url);
  const [page, setPage] = useState({ url: params.url, title: params.title, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const isBlocked = !isWebUrl(sourceUrl);
  const canGoBack = page.canGoBack && !hasFailed;

  // Android's back button walks the page history first, and then closes the browser.
  useEffect(() => {
    if (!canGoBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  function handleNavigation({ url, title, canGoBack }: WebViewNavigation): void {
    if (!isWebUrl(url)) return;
    // The first page keeps the headline: its own title is often empty or just the URL.
    setPage({ url, title: canGoBack && title ? title : params.title, canGoBack });
  }

  function openExternally(): void {
    Linking.openURL(page.url).catch(() =>
      showToast({ tone: 'error', title: t('browser.openFailed') }),
    );
  }

  function retryLoad(): void {
    setSourceUrl(page.url);
    setPage({ ...page, canGoBack: false });
    setProgress(0);
    setHasFailed(false);
  }

  function renderContent() {
    if (isBlocked) {
      return (
        <EmptyState
          icon={Link2Off}
          tone="warning"
          title={t('browser.blockedTitle')}
          message={t('browser.blockedMessage')}
        />
      );
    }
    if (hasFailed) {
      return (
        <EmptyState
          icon={isOnline ? TriangleAlert : CloudOff}
          tone="warning"
          title={t('browser.errorTitle')}
          message={t(isOnline ? 'browser.errorMessage' : 'browser.offlineMessage')}
          action={{ label: t('common:actions.tryAgain'), onPress: retryLoad }}
        />
      );
    }
    return (
      <WebView
        ref={webViewRef}
        source={{ uri: sourceUrl }}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isAllowedRequest}
        onOpenWindow={({ nativeEvent: { targetUrl } }) => {
          if (isWebUrl(targetUrl)) setSourceUrl(targetUrl);
        }}
        onNavigationStateChange={handleNavigation}
        onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
        onLoadEnd={() => setProgress(1)}
        onError={() => setHasFailed(true)}
        onRenderProcessGone={() => setHasFailed(true)}
        onContentProcessDidTerminate={() => setHasFailed(true)}
        allowsBackForwardNavigationGestures={canGoBack}
        allowsInlineMediaPlayback
      />
    );
  }

  return (
    <Screen hasBottomInset>
      <BrowserHeader
        title={page.title}
        url={page.url}
        progress={isBlocked || hasFailed ? 1 : progress}
        onClose={() => navigation.goBack()}
        onOpenExternally={openExternally}
      />
      {renderContent()}
    </Screen>
  );
}
