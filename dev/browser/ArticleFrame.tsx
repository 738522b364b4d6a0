import type { ArticleWebViewProps } from '@/platform/articleWebView/types';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

export function ArticleFrame({ url, title, onLoad, onError }: ArticleWebViewProps): ReactNode {
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    // An iframe has no error event, so a second request detects an unreachable `url`.
    fetch(url, { mode: 'no-cors', credentials: 'omit' }).catch(() => reportError());
  }, [url]);

  return (
    <iframe
      src={url}
      title={title}
      sandbox="allow-popups allow-popups-to-escape-sandbox allow-same-origin allow-scripts"
      onLoad={() => onLoad()}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
