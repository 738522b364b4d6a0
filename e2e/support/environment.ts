import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.local/e2e');
export const MAIL_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'mail');

/** These differ from the development ports, so that the tests can run beside `npm run dev`. */
export const ports = {
  api: Number(process.env.E2E_API_PORT ?? 8100),
  app: Number(process.env.E2E_APP_PORT ?? 8182),
  redis: 8179,
  smtp: 8125,
};

export const API_URL = `http://127.0.0.1:${ports.api}`;
export const APP_URL = `http://127.0.0.1:${ports.app}`;

function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = process.env.E2E_DATABASE ?? 'seenthere_e2e';
  return url.href;
}

/** The environment variables of the server and of the Celery worker. */
export const serverEnvironment = {
  DJANGO_SETTINGS_MODULE: 'devserver.settings',
  PYTHONPATH: ['server', 'dev/server'].join(path.delimiter),
  DATABASE_URL: getDatabaseUrl(),
  REDIS_URL: `redis://127.0.0.1:${ports.redis}`,
  EMAIL_URL: `smtp://127.0.0.1:${ports.smtp}`,
  PUBLIC_URL: API_URL,
  GEOCODER_URL: `${API_URL}/dev/geocoder`,
  OEMBED_URL: `${API_URL}/dev/oembed`,
  MEDIA_ROOT: path.join(OUTPUT_DIRECTORY, 'media'),
};

// The headless shell comes first, because it opens a page with less than half the CPU time.
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

export function findChromium(): string {
  const [commandPath] = spawnSync('which', CHROMIUM_COMMANDS).stdout.toString().split('\n');
  const executablePath = process.env.CHROMIUM_PATH ?? commandPath;
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set.');
  return executablePath;
}
