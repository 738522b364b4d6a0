import { createNetworkServices } from '@/platform/networkServices';
import { registerRootComponent } from 'expo';

import { Preview } from './Preview';
import { getApiUrl } from '../phone/apiUrl';

const network = createNetworkServices(getApiUrl(location.hostname));

registerRootComponent(() => <Preview network={network} />);
