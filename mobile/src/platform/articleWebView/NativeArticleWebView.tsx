import { useRef, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import { useTheme } from '@/shared/theme/ThemeProvider';

import { openInBrowser } from '../openInBrowser';
import type { WebViewRequest } from '../webViewRequest';
import type { ArticleWebViewProps } from './types';

/** A number, because the library converts the name "normal" only on iOS. */
const NORMAL_DECELERATION_RATE = 0.998;

function removeFragment(url: string): string {
  return url.replace(/#.*/, '');
}

/** Shows one page, with no credentials and no bridge to the app. Its links open in the browser. */
export function NativeArticleWebView({
  url,
  title,
  onLoad,
  onError,
}: ArticleWebViewProps): ReactNode {
  const { colors } = useTheme();
  // It differs from `url` after a redirect.
  const loadedUrlRef = useRef<string | null>(null);

  function handleNavigation(request: WebViewRequest): boolean {
    const isWebUrl = /^https?:/i.test(request.url);
    if (request.isTopFrame === false) return isWebUrl || request.url.startsWith('about:');

    const isRedirect = loadedUrlRef.current === null && request.navigationType !== 'click';
    const isSamePage = removeFragment(request.url) === removeFragment(loadedUrlRef.current ?? url);
    if (isWebUrl && (isRedirect || isSamePage)) return true;
    openInBrowser(request.url);
    return false;
  }

  return (
    <WebView
      accessibilityLabel={title}
      source={{ uri: url }}
      incognito
      // The library itself opens any URL outside this list, whatever its scheme.
      originWhitelist={['*']}
      decelerationRate={NORMAL_DECELERATION_RATE}
      onShouldStartLoadWithRequest={handleNavigation}
      onOpenWindow={({ nativeEvent }) => openInBrowser(nativeEvent.targetUrl)}
      onLoad={({ nativeEvent }) => {
        loadedUrlRef.current = nativeEvent.url;
        onLoad();
      }}
      onError={() => onError()}
      onHttpError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
      style={{ backgroundColor: colors.background }}
    />
  );
}
