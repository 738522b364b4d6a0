import path from 'node:path';

import { defineConfig, type Project } from '@playwright/test';

import { APP_URL, findChromium, OUTPUT_DIRECTORY } from './e2e/support/environment';
import { servers } from './e2e/support/servers';

const largePhone = { width: 390, height: 844 };
const smallPhone = { width: 320, height: 568 };

const screenshotProjects: Project[] = [
  { name: 'screens-light', use: { colorScheme: 'light', deviceScaleFactor: 2 } },
  { name: 'screens-dark', use: { colorScheme: 'dark', deviceScaleFactor: 2 } },
  { name: 'screens-small-light', use: { colorScheme: 'light', viewport: smallPhone } },
  { name: 'screens-small-dark', use: { colorScheme: 'dark', viewport: smallPhone } },
  { name: 'screens-large-text', metadata: { hasLargeText: true } },
];

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join(OUTPUT_DIRECTORY, 'results'),
  tsconfig: 'mobile/tsconfig.json',
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  // The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  webServer: process.env.E2E_APP_PORT ? undefined : servers,
  use: {
    baseURL: APP_URL,
    viewport: largePhone,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'benchmark',
      testDir: 'benchmarks/screens',
      testMatch: '*.benchmark.ts',
      fullyParallel: false,
    },
    ...screenshotProjects.map((project) => ({ ...project, testMatch: '*.capture.ts' })),
  ],
});
