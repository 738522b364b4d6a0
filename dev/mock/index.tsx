import type { NetworkServices } from '@/platform/networkServices';
import { registerRootComponent } from 'expo';

import { loadServer, saveServer } from './storedServer';
import { Preview } from '../browser/Preview';
import { SIGN_IN_CODE } from '../fakes/accounts';
import { FAKE_API_URL } from '../fakes/catalog/urls';
import { mina } from '../fakes/database';
import { createFakeFetch } from '../fakes/handlers';

const server = loadServer();
const fetchFromServer = createFakeFetch(server);

const network: NetworkServices = {
  apiUrl: FAKE_API_URL,
  connectRealtime: server.realtime.connect,
  async fetch(request) {
    // This makes the offline switch in the browser's developer tools work without a network.
    if (!navigator.onLine) throw new TypeError('Failed to fetch');
    const response = await fetchFromServer(request);
    saveServer(server);
    return response;
  },
};

console.info(`Sign in as ${mina.email}, or with any other email, with the code ${SIGN_IN_CODE}.`);
registerRootComponent(() => <Preview network={network} />);
