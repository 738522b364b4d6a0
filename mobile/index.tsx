import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '@/App';
import { crashlyticsReporter } from '@/platform/crashlyticsReporter';
import { deviceServices } from '@/platform/deviceServices';
import { createNetworkServices } from '@/platform/networkServices';
import type { Services } from '@/platform/services';

const services: Services = {
  ...deviceServices,
  ...createNetworkServices(Constants.expoConfig?.extra?.apiUrl),
  crashReporter: crashlyticsReporter,
};

registerRootComponent(() => <App services={services} />);
