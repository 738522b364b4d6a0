import { connectSocketIo } from './realtime/connectSocketIo';
import type { Services } from './services';

export type NetworkServices = Pick<Services, 'apiUrl' | 'fetch' | 'connectRealtime'>;

export function createNetworkServices(apiUrl: string): NetworkServices {
  return { apiUrl, fetch: (request) => fetch(request), connectRealtime: connectSocketIo };
}
