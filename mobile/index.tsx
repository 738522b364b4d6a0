import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '@/App';
import { createCrashlyticsReporter } from '@/platform/crashlyticsReporter';
import { deviceServices } from '@/platform/deviceServices';
import { createNetworkServices } from '@/platform/networkServices';
import type { Services } from '@/platform/services';

const services: Services = {
  ...deviceServices,
  ...createNetworkServices(Constants.expoConfig?.extra?.apiUrl),
  crashReporter: createCrashlyticsReporter(Constants.expoConfig?.extra?.hasFirebase),
};

registerRootComponent(() => <App services={services} />);
