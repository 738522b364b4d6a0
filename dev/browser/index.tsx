import { registerRootComponent } from 'expo';

import { createNetworkServices } from '@/platform/networkServices';

import { getApiUrl } from '../phone/apiUrl';
import { Preview } from './Preview';

const network = createNetworkServices(getApiUrl(location.hostname));

registerRootComponent(() => <Preview network={network} />);
