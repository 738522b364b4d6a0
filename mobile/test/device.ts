import type { AppStateStatus } from 'react-native';

import type { ArticleWebViewProps } from '@/platform/articleWebView/types';
import type { DatePickerProps } from '@/platform/datePicker/types';
import type { MapViewProps } from '@/platform/map/types';
import type { VideoPlayerProps } from '@/platform/videoPlayer/types';
import type { LatLng } from '@/shared/geo/coordinates';

/** The phone's state outside the app, and what the app has asked of it. It outlasts a restart. */
export class TestDevice {
  token: string | null = null;
  /** The link that launched the app. */
  launchUrl: string | null = null;
  /** `null` stands for a denied location permission. */
  location: LatLng | null = null;
  crashUserId: string | null = null;

  readonly crashReports: Error[] = [];
  readonly sharedMessages: string[] = [];
  readonly openedUrls: string[] = [];
  readonly copiedTexts: string[] = [];
  /** The positions, in seconds, that the player was asked to play from. */
  readonly seeks: number[] = [];
  /** The arguments of the maps' `fitPoints` calls. */
  readonly cameraFits: LatLng[][] = [];

  /** The props of the mounted stand-ins, oldest first. */
  readonly maps = new Map<string, MapViewProps>();
  readonly players = new Map<string, VideoPlayerProps>();
  readonly datePickers = new Map<string, DatePickerProps>();
  readonly webViews = new Map<string, ArticleWebViewProps>();

  readonly netInfoListeners = new Set<(state: { isConnected: boolean }) => void>();
  readonly appStateListeners = new Set<(status: AppStateStatus) => void>();
  readonly linkListeners = new Set<(event: { url: string }) => void>();
}
