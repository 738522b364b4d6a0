import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { createTemporaryDirectory, MOBILE_DIRECTORY, runExpo } from './runExpo';

const FIREBASE_JSON = '{ "project_info": { "project_id": "seenthere-test" } }';
const FIREBASE_PLIST =
  '<plist version="1.0"><dict><key>PROJECT_ID</key><string>seenthere-test</string></dict></plist>';

/** Generates the native projects in a copy of the app, and returns the copy's directory. */
async function runPrebuild(env: Record<string, string | undefined> = {}): Promise<string> {
  const directory = createTemporaryDirectory();
  for (const entry of ['app.config.ts', 'assets', 'package.json', 'src']) {
    cpSync(path.join(MOBILE_DIRECTORY, entry), path.join(directory, entry), { recursive: true });
  }
  symlinkSync(path.join(MOBILE_DIRECTORY, '../node_modules'), path.join(directory, 'node_modules'));
  writeFileSync(path.join(directory, 'firebase.json'), FIREBASE_JSON);
  writeFileSync(path.join(directory, 'firebase.plist'), FIREBASE_PLIST);

  await runExpo(['prebuild', '--no-install'], {
    cwd: directory,
    env: {
      GOOGLE_MAPS_ANDROID_API_KEY: 'test-maps-key',
      GOOGLE_SERVICES_JSON: 'firebase.json',
      GOOGLE_SERVICES_PLIST: 'firebase.plist',
      ...env,
    },
  });
  return directory;
}

function getCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}

describe('the generated native projects', () => {
  let directory: string;
  const readFile = (file: string) => readFileSync(path.join(directory, file), 'utf8');
  const readManifest = () => readFile('android/app/src/main/AndroidManifest.xml');
  const readInfoPlist = () => readFile('ios/SeenThere/Info.plist');

  before(async () => {
    directory = await runPrebuild();
  });

  it('use one application id', () => {
    assert.match(readFile('android/app/build.gradle'), /applicationId 'app\.seenthere\.mobile'/);
    assert.match(
      readFile('ios/SeenThere.xcodeproj/project.pbxproj'),
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.seenthere\.mobile/,
    );
  });

  it('register the URL scheme', () => {
    assert.match(readManifest(), /<data android:scheme="seenthere"\/>/);
    assert.match(readInfoPlist(), /CFBundleURLSchemes<\/key>\s*<array>\s*<string>seenthere</);
  });

  it('claim invite links on the API host', () => {
    const [intentFilter = ''] = getCaptures(
      readManifest(),
      /<intent-filter android:autoVerify="true"(.*?)<\/intent-filter>/gs,
    );

    assert.match(
      intentFilter,
      /scheme="https" android:host="seenthere\.example" android:pathPrefix="\/join\/"/,
    );
    assert.match(readFile('ios/SeenThere/SeenThere.entitlements'), /applinks:seenthere\.example/);
  });

  it('include the Firebase files', () => {
    assert.equal(readFile('android/app/google-services.json'), FIREBASE_JSON);
    assert.equal(readFile('ios/SeenThere/GoogleService-Info.plist'), FIREBASE_PLIST);
  });

  it('include the map key on Android', () => {
    assert.match(readManifest(), /geo\.API_KEY" android:value="test-maps-key"/);
  });

  it('request only location, network and vibration on Android', () => {
    assert.deepEqual(getCaptures(readManifest(), /android\.permission\.(\w+)"\/>/g), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('request only foreground location on iOS', () => {
    assert.deepEqual(getCaptures(readInfoPlist(), /<key>NS(\w+)UsageDescription/g), [
      'LocationWhenInUse',
    ]);
  });

  it('explain the location permission on iOS', () => {
    assert.match(readInfoPlist(), /WhenInUseUsageDescription<\/key>\s*<string>SeenThere uses your/);
  });
});

it('generates development projects from the API address alone', async () => {
  const directory = await runPrebuild({
    GOOGLE_MAPS_ANDROID_API_KEY: undefined,
    GOOGLE_SERVICES_JSON: undefined,
    GOOGLE_SERVICES_PLIST: undefined,
  });

  const appDelegate = readFileSync(path.join(directory, 'ios/SeenThere/AppDelegate.swift'), 'utf8');
  assert.doesNotMatch(appDelegate, /Firebase/);
});

it('refuses to generate production projects without the map key', async () => {
  await assert.rejects(
    runPrebuild({ NODE_ENV: 'production', GOOGLE_MAPS_ANDROID_API_KEY: undefined }),
    /GOOGLE_MAPS_ANDROID_API_KEY is not set/,
  );
});
