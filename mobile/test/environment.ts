import { TestDevice } from './device';
import { TestNetwork } from './network';
import { createFakeServer } from '../../dev/fakes/server';

// `setup.ts` replaces all three before each test.
export let server = createFakeServer();
export let network = new TestNetwork(server);
export let device = new TestDevice();

export function resetEnvironment(): void {
  server = createFakeServer();
  network = new TestNetwork(server);
  device = new TestDevice();
}
