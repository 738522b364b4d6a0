import './textInputShim';

import { App } from '@/App';
import type { NetworkServices } from '@/platform/networkServices';
import type { Services, TokenStore } from '@/platform/services';
import { useState, type ReactNode } from 'react';

import { ArticleFrame } from './ArticleFrame';
import { CalendarSheet } from './CalendarSheet';
import { CanvasMap } from './map/CanvasMap';
import { ShareSheet } from './ShareSheet';
import { consoleCrashReporter } from '../phone/consoleCrashReporter';
import { DemoPlayer } from '../phone/DemoPlayer';

const TOKEN_KEY = 'seenthere.token';

const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

/** The app with a browser stand-in for each native service. */
export function Preview({ network }: { network: NetworkServices }): ReactNode {
  const [sharedMessage, setSharedMessage] = useState<string | null>(null);
  const [services] = useState<Services>(() => ({
    ...network,
    tokenStore,
    crashReporter: consoleCrashReporter,
    shareText: async (message) => setSharedMessage(message),
    ArticleWebView: ArticleFrame,
    DatePicker: CalendarSheet,
    MapView: CanvasMap,
    VideoPlayer: DemoPlayer,
  }));
  return (
    <>
      <App services={services} />
      {sharedMessage !== null && (
        <ShareSheet message={sharedMessage} onClose={() => setSharedMessage(null)} />
      )}
    </>
  );
}
