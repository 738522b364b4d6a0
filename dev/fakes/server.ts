import { FakeAccounts } from './accounts';
import { FakeBookmarks } from './bookmarks';
import { createCatalog, type Catalog } from './catalog/catalog';
import { createDatabase, type Database } from './database';
import { FakePlans } from './plans';
import { FakeRealtime } from './realtime';

/** An in-memory stand-in for the server. `createFakeFetch` serves it over the real routes. */
export interface FakeServer {
  catalog: Catalog;
  database: Database;
  realtime: FakeRealtime;
  plans: FakePlans;
  accounts: FakeAccounts;
  bookmarks: FakeBookmarks;
}

export function createFakeServer(
  catalog = createCatalog(),
  database = createDatabase(),
): FakeServer {
  const realtime = new FakeRealtime(database);
  const plans = new FakePlans(database, realtime);
  const accounts = new FakeAccounts(database, plans);
  const bookmarks = new FakeBookmarks(database, catalog);
  return { catalog, database, realtime, plans, accounts, bookmarks };
}
