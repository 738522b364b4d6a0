import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { createTemporaryDirectory, runExpo } from './runExpo';

const MAX_EXPORT_BYTES = 9_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|mobile\/test)\/|\/node_modules\/(msw|openapi-msw|react-native-web|world-atlas)\//;

const outputDirectory = createTemporaryDirectory();

function runExport(env?: Record<string, string>): Promise<void> {
  return runExpo(['export', '--source-maps', '--output-dir', outputDirectory], { env });
}

function readJson(file: string) {
  return JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
}

function readFileMetadata(platform: string): { bundle: string; assets: { path: string }[] } {
  return readJson('metadata.json').fileMetadata[platform];
}

function readSources(platform: string): string[] {
  return readJson(`${readFileMetadata(platform).bundle}.map`).sources;
}

for (const [apiUrl, expectedError] of [
  ['', /EXPO_PUBLIC_API_URL is not set/],
  ['http://seenthere.example', /must use HTTPS/],
  ['https://seenthere.example/', /must be an origin with no path/],
] as const) {
  it(`refuses to export with the API address "${apiUrl}"`, async () => {
    await assert.rejects(runExport({ EXPO_PUBLIC_API_URL: apiUrl }), expectedError);
  });
}

describe('the production export', () => {
  before(() => runExport());

  for (const platform of ['ios', 'android']) {
    it(`starts from the production entry on ${platform}`, () => {
      assert.ok(readSources(platform).includes('/mobile/index.tsx'));
    });

    it(`holds no development code on ${platform}`, () => {
      assert.deepEqual(
        readSources(platform).filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
      );
    });

    it(`is under 9 MB with its assets on ${platform}`, (context) => {
      const { bundle, assets } = readFileMetadata(platform);
      const files = [...new Set([bundle, ...assets.map((asset) => asset.path)])];
      const byteCount = files.reduce(
        (sum, file) => sum + statSync(path.join(outputDirectory, file)).size,
        0,
      );

      context.diagnostic(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB`);
      assert.ok(byteCount < MAX_EXPORT_BYTES);
    });
  }
});
