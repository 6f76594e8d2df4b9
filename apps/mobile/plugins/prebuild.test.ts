import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

const APP_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'app.json',
  'assets',
  'package.json',
  'plugins',
  'src/locales',
];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

let projectDirectory;
let appManifest;

function runExpoScript(script, args) {
  return execFileSync(process.execPath, [`node_modules/expo/bin/${script}`, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listPlistKeys(relativePath) {
  return [...readProjectFile(relativePath).matchAll(/<key>(.+)<\/key>/g)].map(([, key]) => key);
}

/** Covers the autolinked npm packages. Their Maven dependencies need Gradle to resolve. */
function readLibraryManifests() {
  const runAutolinking = (command) =>
    JSON.parse(runExpoScript('autolinking', [command, '--platform', 'android', '--json']));
  const libraries = [
    ...runAutolinking('resolve').modules.flatMap(({ projects }) => projects),
    ...Object.values(runAutolinking('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ];
  return Promise.all(
    libraries
      .map(({ sourceDir }) => path.join(sourceDir, MANIFEST_PATH))
      .filter(existsSync)
      .map(readAndroidManifestAsync),
  );
}

function listRemovedNames(elements) {
  return elements.filter(({ $ }) => $['tools:node'] === 'remove').map(({ $ }) => $['android:name']);
}

beforeAll(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'upbow-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(APP_DIRECTORY, '../../node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpoScript('cli', ['prebuild', '--no-install']);
  appManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app', MANIFEST_PATH),
  );
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('only the permissions in use remain after the libraries are merged', async () => {
    const manifests = [appManifest, ...(await readLibraryManifests())];
    const removedPermissions = listRemovedNames(appManifest.manifest['uses-permission']);

    const permissions = manifests
      .flatMap(AndroidConfig.Permissions.getPermissions)
      .filter((permission) => !removedPermissions.includes(permission));

    expect(new Set(permissions)).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.INTERNET',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.RECORD_AUDIO',
        'android.permission.VIBRATE',
      ]),
    );
  });

  test('the manifest disables backup and references the extraction rules', () => {
    expect(getMainApplicationOrThrow(appManifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all app storage', async (section) => {
    const rules = await XML.parseXMLAsync(
      readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
    );

    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(rules['data-extraction-rules'][section]).toEqual([
      { exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) },
    ]);
  });

  test('the provider that initialises Firebase is removed', () => {
    expect(listRemovedNames(getMainApplicationOrThrow(appManifest).provider)).toEqual([
      'com.google.firebase.provider.FirebaseInitProvider',
    ]);
  });

  test('no Firebase project is configured', () => {
    expect(readProjectFile('android/app/build.gradle')).not.toContain('google-services');
  });
});

describe('iOS', () => {
  test('the only usage descriptions are the microphone and the local network', () => {
    const keys = listPlistKeys('ios/Upbow/Info.plist');

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
  });

  test("a release build strips the dev client's local network description", () => {
    expect(readProjectFile('ios/Upbow.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test.each(['en', 'fr', 'es', 'de', 'ja'])('the microphone prompt exists in %s', (language) => {
    const { microphone } = JSON.parse(readProjectFile(`src/locales/${language}.json`));

    expect(readProjectFile(`ios/Upbow/Supporting/${language}.lproj/InfoPlist.strings`)).toBe(
      `NSMicrophoneUsageDescription = "${microphone.permissionPrompt}";`,
    );
  });

  test('there is no push or other entitlement', () => {
    expect(listPlistKeys('ios/Upbow/Upbow.entitlements')).toEqual([]);
  });

  test('there is no background mode', () => {
    expect(listPlistKeys('ios/Upbow/Info.plist')).not.toContain('UIBackgroundModes');
  });

  test('Application Support is excluded from backup before React Native starts', () => {
    expect(readProjectFile('ios/Upbow/AppDelegate.swift')).toMatch(
      /\.applicationSupportDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });
});
