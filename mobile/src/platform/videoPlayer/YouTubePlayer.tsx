import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { ActivityIndicator, AppState, StyleSheet, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import { fixedColors } from '@/shared/theme/tokens';
import { Picture } from '@/shared/ui/Picture';

import { openInBrowser } from '../openInBrowser';
import type { WebViewRequest } from '../webViewRequest';
import { getPlayerFailure, parsePlayerMessage } from './playerMessages';
import { createPlayerPage, PLAYER_ORIGIN } from './playerPage';
import type { VideoPlayerProps } from './types';

/** A private or deleted video may produce neither `ready` nor `error`. */
export const READY_TIMEOUT_MS = 15_000;

function handleNavigation({ url, isTopFrame = true }: WebViewRequest): boolean {
  const isPlayerPage = [PLAYER_ORIGIN, `${PLAYER_ORIGIN}/`, 'about:blank'].includes(url);
  if (isPlayerPage || !isTopFrame) return true;
  openInBrowser(url);
  return false;
}

export function YouTubePlayer({
  ref,
  providerVideoId,
  thumbnailUrl,
  isSuspended = false,
  onTimeChange,
  onFailure,
}: VideoPlayerProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const [isReady, setIsReady] = useState(false);
  // An object, so that repeating a position seeks again.
  const [lastSeek, setLastSeek] = useState<{ seconds: number }>();

  useImperativeHandle(ref, () => ({ seekTo: (seconds) => setLastSeek({ seconds }) }));

  useEffect(() => {
    if (isReady && lastSeek) webViewRef.current?.injectJavaScript(`seekTo(${lastSeek.seconds});`);
  }, [isReady, lastSeek]);

  useEffect(() => {
    if (isReady && isSuspended) webViewRef.current?.injectJavaScript('pauseVideo();');
  }, [isReady, isSuspended]);

  // Android's web view keeps playing in the background, which YouTube's terms forbid.
  useEffect(() => {
    if (!isReady) return;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') webViewRef.current?.injectJavaScript('pauseVideo();');
    });
    return () => subscription.remove();
  }, [isReady]);

  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => reportFailure('neverReady'), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    const message = parsePlayerMessage(nativeEvent.data);
    switch (message?.type) {
      case 'ready':
        return setIsReady(true);
      case 'time':
        return onTimeChange(message.seconds);
      case 'error':
        return onFailure(getPlayerFailure(message.code));
      case 'unreachable':
        return onFailure('neverReady');
    }
  }

  return (
    <View className="flex-1">
      {!isReady && (
        <Picture
          source={thumbnailUrl}
          placeholderIcon="film-outline"
          style={StyleSheet.absoluteFill}
        >
          <View className="flex-1 items-center justify-center bg-scrim/60">
            <ActivityIndicator aria-label="Loading player" size="large" color={fixedColors.white} />
          </View>
        </Picture>
      )}
      <WebView
        ref={webViewRef}
        accessibilityLabel="Video player"
        source={{ html: createPlayerPage(providerVideoId), baseUrl: PLAYER_ORIGIN }}
        originWhitelist={['*']}
        allowsInlineMediaPlayback
        allowsFullscreenVideo
        mediaPlaybackRequiresUserAction={false}
        scrollEnabled={false}
        onMessage={handleMessage}
        onShouldStartLoadWithRequest={handleNavigation}
        onOpenWindow={({ nativeEvent }) => openInBrowser(nativeEvent.targetUrl)}
        onError={() => onFailure('neverReady')}
        onContentProcessDidTerminate={() => onFailure('playbackError')}
        onRenderProcessGone={() => onFailure('playbackError')}
        containerStyle={{ opacity: isReady ? 1 : 0 }}
      />
    </View>
  );
}
