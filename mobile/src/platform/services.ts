import { createContext, useContext, type ComponentType } from 'react';

import type { ArticleWebViewProps } from './articleWebView/types';
import type { DatePickerProps } from './datePicker/types';
import type { MapViewProps } from './map/types';
import type { ConnectRealtime } from './realtime/types';
import type { VideoPlayerProps } from './videoPlayer/types';

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  recordError(error: Error): void;
}

/** Everything that needs a device or an outside service. An entry point passes it to `<App>`. */
export interface Services {
  /** The server's origin, without a trailing slash. Invite links share it. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  connectRealtime: ConnectRealtime;
  tokenStore: TokenStore;
  crashReporter: CrashReporter;
  /** Opens the system share sheet with `message`, which includes any link. */
  shareText: (message: string) => Promise<void>;
  ArticleWebView: ComponentType<ArticleWebViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext.');
  return services;
}
