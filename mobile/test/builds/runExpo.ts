import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns a directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'seenthere-build-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs the Expo CLI. On failure it rejects with an error whose message includes stderr. */
export async function runExpo(
  args: string[],
  { cwd = MOBILE_DIRECTORY, env }: { cwd?: string; env?: Record<string, string | undefined> } = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://seenthere.example',
      ...env,
    },
  });
}
