import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { crashlyticsReporter } from '@/platform/crashlyticsReporter';
import { deviceServices } from '@/platform/deviceServices';
import { createNetworkServices } from '@/platform/networkServices';
import type { Services } from '@/platform/services';

const services: Services = {
  ...deviceServices,
  // app.config.ts stops the build when the variable is not set.
  ...createNetworkServices(process.env.EXPO_PUBLIC_API_URL as string),
  crashReporter: crashlyticsReporter,
};

registerRootComponent(() => <App services={services} />);
