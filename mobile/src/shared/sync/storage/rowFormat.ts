export type RowKind = 'user' | 'plan' | 'bookmark' | 'loaded' | 'write' | 'rejection';

export type Migration = (kind: RowKind, data: unknown) => unknown;

/**
 * The entry at index `n` converts a row's data from format version `n + 1` to the next.
 * To change a stored type, append a migration, which raises the version, and add a fixture.
 */
const migrations: Migration[] = [];

/** Each row carries its own version, so an upgrade needs no rewrite that could be interrupted. */
export function encodeRow(data: unknown): string {
  return JSON.stringify({ version: migrations.length + 1, data });
}

/** Returns the row's data in the current format. Throws if `text` is corrupt or from a newer app. */
export function decodeRow(kind: RowKind, text: string, knownMigrations = migrations): unknown {
  const { version, data } = JSON.parse(text) as { version: number; data: unknown };
  const currentVersion = knownMigrations.length + 1;
  if (!(version >= 1 && version <= currentVersion)) {
    throw new Error(`A ${kind} row has version=${version}; expected 1 to ${currentVersion}.`);
  }
  return knownMigrations
    .slice(version - 1)
    .reduce((result, migrate) => migrate(kind, result), data);
}
