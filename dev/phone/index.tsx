import { App } from '@/App';
import { deviceServices } from '@/platform/deviceServices';
import { createNetworkServices } from '@/platform/networkServices';
import type { Services } from '@/platform/services';
import type { VideoPlayerProps } from '@/platform/videoPlayer/types';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { getApiUrl } from './apiUrl';
import { consoleCrashReporter } from './consoleCrashReporter';
import { DemoPlayer } from './DemoPlayer';

function VideoPlayer(props: VideoPlayerProps): ReactNode {
  const isDemoVideo = props.providerVideoId.startsWith('demo-');
  return isDemoVideo ? <DemoPlayer {...props} /> : <deviceServices.VideoPlayer {...props} />;
}

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;

const services: Services = {
  ...deviceServices,
  ...createNetworkServices(getApiUrl(metroHostname)),
  crashReporter: consoleCrashReporter,
  VideoPlayer,
};

registerRootComponent(() => <App services={services} />);
