import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { baseConfig } from '../../mobile/app.config';

export default {
  ...baseConfig,
  platforms: ['web'],
  web: { favicon: baseConfig.icon },
} satisfies ExpoConfig;
