import { connectRealtime } from './realtime/connectRealtime';
import type { Services } from './services';

export type NetworkServices = Pick<Services, 'apiUrl' | 'fetch' | 'connectRealtime'>;

export function createNetworkServices(apiUrl: string): NetworkServices {
  return { apiUrl, fetch: (request) => fetch(request), connectRealtime };
}
