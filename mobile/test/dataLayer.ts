import { createDataLayer, type DataLayer } from '@/shared/sync/dataLayer';

import { device, network, server } from './environment';
import { FAKE_API_URL, mina } from './fixtures';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';

const dataLayers: DataLayer[] = [];

afterEach(() => dataLayers.splice(0).forEach((dataLayer) => dataLayer.stop()));

/** Starts Mina's data layer without any screen, and waits for its first synchronization. */
export async function startDataLayer(storage = createMemoryStorage()) {
  const environment = {
    apiUrl: FAKE_API_URL,
    fetch: network.fetch,
    connectRealtime: server.realtime.connect,
    storage,
    createId: () => crypto.randomUUID(),
    recordError: (error: Error) => device.crashReports.push(error),
    onUnauthorized: () => {},
    onSaveFailure: () => {},
    onDuplicateItems: () => {},
  };
  const dataLayer = createDataLayer(environment, server.accounts.createSession(mina));
  dataLayers.push(dataLayer);
  const engine = dataLayer.engine!;
  await engine.restoreState();
  await engine.synchronize();
  return { ...dataLayer, engine };
}
