import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { OFFLINE_EXPO_ENVIRONMENT, REPOSITORY_ROOT } from '../scripts/webBuild';

const LIBRARY_MANIFEST_PATHS = ['android', 'ReactAndroid'].map(
  (directory) => `${directory}/src/main/AndroidManifest.xml`,
);

let projectDirectory: string;
let androidManifest: string;
let infoPlist: string;

function readProjectFile(filePath: string) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8').replace(/>\s+</g, '><');
}

function readLibraryManifests() {
  const lockfile = JSON.parse(
    readFileSync(path.join(REPOSITORY_ROOT, 'package-lock.json'), 'utf8'),
  );
  return Object.keys(lockfile.packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .flatMap((packagePath) => LIBRARY_MANIFEST_PATHS.map((suffix) => `${packagePath}/${suffix}`))
    .filter((filePath) => existsSync(path.join(projectDirectory, filePath)))
    .map(readProjectFile);
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, CI: '1' },
    stdio: 'pipe',
  });
  androidManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  infoPlist = readProjectFile('ios/SkinEditorPackMaker/Info.plist');
});

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

test('Android requests only the allowed permissions, counting those of libraries', () => {
  const elements = [androidManifest, ...readLibraryManifests()].flatMap(
    (manifest) => manifest.match(/<uses-permission[^>]+>/g) ?? [],
  );
  const getName = (element) => /android:name="([^"]+)"/.exec(element)[1];
  const names = new Set(elements.map(getName));
  for (const element of elements) {
    if (element.includes('tools:node="remove"')) names.delete(getName(element));
  }
  expect([...names].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android has no cloud backup and no cleartext traffic', () => {
  expect(androidManifest).toContain('android:allowBackup="false"');
  expect(androidManifest).not.toContain('usesCleartextTraffic');
});

test('Android has a themed icon and a dark splash screen', () => {
  const readResource = (filePath) => readProjectFile(`android/app/src/main/res/${filePath}`);
  expect(readResource('mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  expect(readResource('values-night/colors.xml')).toContain('splashscreen_background');
});

test('iOS uses the scene lifecycle and asks for neither the camera nor the microphone', () => {
  expect(infoPlist).toMatch(/UIApplicationSceneManifest.+UISceneDelegateClassName/);
  expect(infoPlist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual([
    // The development client uses this one to find the dev server.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('both platforms open PNG files and leave packs to the game', () => {
  expect(androidManifest.match(/<data[^>]+mimeType[^>]+>/g)).toEqual([
    '<data android:scheme="content" android:mimeType="image/png"/>',
  ]);
  expect(infoPlist.match(/<key>LSItemContentTypes.+?<\/array>/g)).toEqual([
    '<key>LSItemContentTypes</key><array><string>public.png</string></array>',
  ]);
  expect(infoPlist).toContain('<key>LSHandlerRank</key><string>Alternate</string>');
  expect(infoPlist).toContain('<key>LSSupportsOpeningDocumentsInPlace</key><false/>');
});
