import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'chalklap-prebuild-'));
const readGenerated = (file) => readFileSync(path.join(projectDirectory, file), 'utf8');
const readManifest = (sourceSet) =>
  readGenerated(`android/app/src/${sourceSet}/AndroidManifest.xml`);

const listPermissions = (sourceSet, { isRemoved }) =>
  [
    ...readManifest(sourceSet).matchAll(
      /<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g,
    ),
  ]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name)
    .sort();

// Prebuild only writes project files, from the template inside the expo package. It needs no SDK.
beforeAll(() => {
  for (const file of ['app.json', 'package.json', 'plugins', 'assets/icons']) {
    cpSync(file, path.join(projectDirectory, file), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS', () => {
  test('plays audio in the background', () => {
    expect(readGenerated('ios/Chalklap/Info.plist')).toMatch(
      /UIBackgroundModes<\/key>\s*<array>\s*<string>audio</,
    );
  });

  test('asks for no microphone', () => {
    expect(readGenerated('ios/Chalklap/Info.plist')).not.toContain('NSMicrophoneUsageDescription');
  });

  test('keeps stored data out of cloud backups', () => {
    expect(readGenerated('ios/Chalklap/Info.plist')).toMatch(
      /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/,
    );
  });
});

describe('Android', () => {
  test('declares the media playback service', () => {
    expect(readManifest('main')).toMatch(
      /<service[^>]*AudioControlsService[^>]*foregroundServiceType="mediaPlayback"/,
    );
  });

  test('a release asks only for playback and vibration', () => {
    expect(listPermissions('main', { isRemoved: false })).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  test('a release removes the permissions that libraries would merge in', () => {
    expect(listPermissions('main', { isRemoved: true })).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['debug', 'debugOptimized'])('a %s build can reach Metro', (sourceSet) => {
    expect(listPermissions(sourceSet, { isRemoved: false })).toContain('INTERNET');
  });

  test('keeps stored data out of cloud backups', () => {
    expect(readManifest('main')).toContain('android:allowBackup="false"');
  });

  test('raises the 6 MB storage limit', () => {
    expect(readGenerated('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=256');
  });
});
