import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

let temporaryRoot;

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(temporaryRoot, relativePath), 'utf8');
}

function listPermissions(manifestPath, { isRemoved }) {
  return readGeneratedFile(manifestPath)
    .match(/<uses-permission [^>]+>/g)
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .map((element) => /android:name="([^"]+)"/.exec(element)[1])
    .sort();
}

// Prebuild writes native projects and edits package.json, so it runs on a copy.
beforeAll(() => {
  temporaryRoot = mkdtempSync(path.join(tmpdir(), 'weekstone-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(temporaryRoot, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(temporaryRoot, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: temporaryRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => {
  rmSync(temporaryRoot, { recursive: true });
});

describe('the generated Android project', () => {
  it('raises the AsyncStorage size cap to 256 MB', () => {
    expect(readGeneratedFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=256$/m,
    );
  });

  it('turns cloud backup off', () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  it('blocks the storage and push permissions', () => {
    expect(listPermissions(MAIN_MANIFEST, { isRemoved: true })).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  it('declares only vibration and the permissions that debug builds need', () => {
    expect(listPermissions(MAIN_MANIFEST, { isRemoved: false })).toEqual([
      'android.permission.INTERNET',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ]);
  });

  it('removes the network and overlay permissions from release builds', () => {
    expect(listPermissions(RELEASE_MANIFEST, { isRemoved: true })).toEqual([
      'android.permission.INTERNET',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('turns over-the-air updates off', () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain(
      'android:name="expo.modules.updates.ENABLED" android:value="false"',
    );
  });
});

describe('the generated iOS project', () => {
  it('has no entitlement, so neither push nor iCloud', () => {
    expect(readGeneratedFile('ios/Weekstone/Weekstone.entitlements')).toContain('<dict/>');
  });

  it('excludes AsyncStorage from iCloud backups', () => {
    expect(readGeneratedFile('ios/Weekstone/Info.plist')).toMatch(
      /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
    );
  });

  it('follows the system color scheme', () => {
    expect(readGeneratedFile('ios/Weekstone/Info.plist')).toMatch(
      /<key>UIUserInterfaceStyle<\/key>\s*<string>Automatic<\/string>/,
    );
  });

  it('turns over-the-air updates off', () => {
    expect(readGeneratedFile('ios/Weekstone/Supporting/Expo.plist')).toMatch(
      /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
    );
  });
});
