import { startDataLayer } from '@test/dataLayer';
import { network, server } from '@test/environment';
import { createNewItem, mina, places, videos } from '@test/fixtures';

import version1 from './fixtures/version1.json';
import { decodeRow, encodeRow, type Migration } from './rowFormat';
import { createMemoryStorage } from '../../../../../dev/fakes/memoryStorage';

// A fixture is what a released app left on a phone, so it never changes.
const fixtures = [{ version: 1, rows: version1 }];

describe.each(fixtures)('rows of format version $version', ({ rows }) => {
  function createStorage() {
    return createMemoryStorage(
      new Map(Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)])),
    );
  }

  it('restore every field of an item', async () => {
    network.isConnected = false;
    const { engine } = await startDataLayer(createStorage());

    expect(engine.plans.getPlan('plan-jeju')?.items).toEqual([
      {
        placeId: places.hamdeokBeach.id,
        place: createNewItem(places.hamdeokBeach).place,
        sourceVideoId: videos.jejuEastCoast.id,
        sourceStartSec: 195,
        addedBy: mina.id,
        order: 1,
        day: 2,
        note: 'Low tide',
        visited: true,
      },
    ]);
  });

  it('restore a bookmark with its timeline', async () => {
    network.isConnected = false;
    const { engine } = await startDataLayer(createStorage());

    expect(engine.bookmarks.getBookmarks()).toMatchObject([
      { video: { places: [{ startSec: 195 }] } },
    ]);
  });

  it('restore a queue of every write type that the server accepts', async () => {
    const { store } = await startDataLayer(createStorage());

    expect(store.getState()).toMatchObject({ writes: [], rejections: [{ id: 'r1' }] });
    expect(server.plans.getPlans(mina)).toMatchObject([
      { title: 'Beach day', items: [{ note: 'Bring towels', day: 2 }] },
    ]);
  });
});

it('has a fixture for the current format version', () => {
  expect(JSON.parse(encodeRow(null)).version).toBe(fixtures.at(-1)?.version);
});

it('applies the migrations after a row’s version, in order', () => {
  const migrations = [2, 3, 4].map(
    (version): Migration =>
      (_, data) =>
        `${data}>${version}`,
  );
  expect(decodeRow('write', '{"version":2,"data":"2"}', migrations)).toBe('2>3>4');
});

it('refuses a row from a newer app', () => {
  expect(() => decodeRow('write', '{"version":99,"data":{}}')).toThrow('version=99');
});
