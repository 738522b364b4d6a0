import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import {
  API_URL,
  MAIL_DIRECTORY,
  OUTPUT_DIRECTORY,
  ports,
  PROJECT_DIRECTORY,
  serverEnvironment,
} from './environment';

const PYTHON = 'server/.venv/bin/python';
const MANAGE = `${PYTHON} dev/server/manage.py`;
const previewDirectory = path.join(OUTPUT_DIRECTORY, 'preview');
const serverLogPath = path.join(OUTPUT_DIRECTORY, 'server.log');

/** Redis, an SMTP server, the API with its Celery worker, and an export of the browser preview. */
export const servers: PlaywrightTestConfig['webServer'] = [
  {
    name: 'redis',
    command: `redis-server --bind 127.0.0.1 --port ${ports.redis} --save ""`,
    port: ports.redis,
  },
  {
    name: 'smtp',
    command: [
      `rm -rf "${MAIL_DIRECTORY}"`,
      `mkdir -p "${OUTPUT_DIRECTORY}"`,
      `${PYTHON} -m aiosmtpd -n -l 127.0.0.1:${ports.smtp} -c aiosmtpd.handlers.Mailbox "${MAIL_DIRECTORY}"`,
    ].join(' && '),
    port: ports.smtp,
  },
  {
    name: 'api',
    command: `${MANAGE} prepare_database --reset && ${MANAGE} serve --host 127.0.0.1 --port ${ports.api} --workers 2 2>"${serverLogPath}"`,
    env: serverEnvironment,
    url: `${API_URL}/health`,
  },
  {
    name: 'worker',
    command: `${PYTHON} -m celery --app config worker --pool threads --loglevel INFO 2>&1`,
    env: serverEnvironment,
    wait: { stdout: / ready\./ },
  },
  {
    name: 'preview',
    command: [
      `npm exec -w dev/browser -- expo export --platform web --output-dir "${previewDirectory}"`,
      `npm exec -- sirv "${previewDirectory}" --single --quiet --host 127.0.0.1 --port ${ports.app}`,
    ].join(' && '),
    env: { EXPO_PUBLIC_API_URL: API_URL },
    port: ports.app,
  },
].map((server) => ({ ...server, cwd: PROJECT_DIRECTORY, timeout: 600_000 }));
