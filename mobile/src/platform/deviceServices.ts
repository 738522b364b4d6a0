import { NativeArticleWebView } from './articleWebView/NativeArticleWebView';
import { NativeDatePicker } from './datePicker/NativeDatePicker';
import { NativeMapView } from './map/NativeMapView';
import { secureTokenStore } from './secureTokenStore';
import type { Services } from './services';
import { shareText } from './shareText';
import { YouTubePlayer } from './videoPlayer/YouTubePlayer';

/** The native services, except Crashlytics, whose import fails in Expo Go. */
export const deviceServices = {
  tokenStore: secureTokenStore,
  shareText,
  ArticleWebView: NativeArticleWebView,
  DatePicker: NativeDatePicker,
  MapView: NativeMapView,
  VideoPlayer: YouTubePlayer,
} satisfies Partial<Services>;
