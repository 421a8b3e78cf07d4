// Asserts the facts of android/ and ios/ that the stores and the privacy page rely on.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

const { IOSConfig, XML } = configPlugins;
const LANGUAGES = 'en ar ur da tr fr de nl sv so bs'.split(' ');

const readText = path => readFileSync(path, 'utf8');
const readPlist = path => plist.default.parse(readText(path));
const readManifest = async path =>
  (await XML.parseXMLAsync(readText(path))).manifest;
const getName = element => element.$['android:name'];

const manifest = await readManifest('android/app/src/main/AndroidManifest.xml');
const [application] = manifest.application;
const gradleFile = readText('android/app/build.gradle');
const infoPlist = readPlist('ios/Hudur/Info.plist');
const usageKeys = Object.keys(infoPlist).filter(key =>
  key.endsWith('UsageDescription'),
);
const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(process.cwd());

function runIosReleasePhase(apiUrl, linkHost = 'example.org') {
  return spawnSync('scripts/configure-ios-network.sh', {
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      CONFIGURATION: 'Release',
      EXPO_PUBLIC_API_URL: apiUrl,
      HUDUR_LINK_HOST: linkHost,
    },
  });
}

test('Android requests only the permissions in use', () => {
  const actual = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(element => getName(element).replace('android.permission.', ''));

  assert.deepEqual(actual, [
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('Android requests or removes each permission of an npm package', async () => {
  const listedNames = manifest['uses-permission'].map(getName);
  const paths = Object.keys(JSON.parse(readText('package-lock.json')).packages)
    .map(directory => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);

  assert.notEqual(paths.length, 0);
  for (const path of paths) {
    const permissions = (await readManifest(path))['uses-permission'] ?? [];
    for (const name of permissions.map(getName)) {
      assert.ok(listedNames.includes(name), `${path} adds ${name}`);
    }
  }
});

test('Android backs up and transfers no data', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.ok(application.$['android:dataExtractionRules']);
});

test('Android does not contact the push service at launch', () => {
  const setting = application['meta-data'].find(
    element => getName(element) === 'firebase_messaging_auto_init_enabled',
  );

  assert.equal(setting.$['android:value'], 'false');
});

test('Android opens hudur: links and the three https links', () => {
  const actual = application.activity[0]['intent-filter']
    .filter(filter => filter.data)
    .map(filter => filter.data.flatMap(({ $ }) => Object.values($)));

  assert.deepEqual(actual, [
    ['hudur'],
    ['https', '${linkHost}', '/join/', '/invite/', '/reset/'],
  ]);
});

test('Android signs only the debug build with the debug key', () => {
  assert.equal(gradleFile.match(/signingConfigs\.debug/g).length, 1);
});

test('neither release allows cleartext traffic', () => {
  assert.equal(application.$['android:usesCleartextTraffic'], 'false');
  assert.equal(infoPlist.NSAppTransportSecurity, undefined);
});

test('both release builds check the API address', () => {
  assert.match(gradleFile, /scripts\/get-release-host\.mjs/);
  assert.match(xcodeProject.writeSync(), /scripts\/configure-ios-network\.sh/);
});

test('a release accepts an https origin', () => {
  assert.equal(runIosReleasePhase('https://example.org').status, 0);
});

for (const apiUrl of ['', 'http://example.org', 'https://example.org/']) {
  test(`a release refuses the address "${apiUrl}"`, () => {
    const { status, stderr } = runIosReleasePhase(apiUrl);

    assert.equal(status, 1);
    assert.match(stderr, /needs an https origin/);
  });
}

test('an iOS release refuses app links for another host', () => {
  assert.equal(runIosReleasePhase('https://example.org', '').status, 1);
});

test('iOS adopts the scene life cycle, without which the iOS 27 SDK aborts at launch', () => {
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;

  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.match(
    readText('ios/Hudur/AppDelegate.swift'),
    /ExpoReactNativeFactoryProvider/,
  );
});

test('iOS has the push and app link entitlements', () => {
  const entitlements = readPlist('ios/Hudur/Hudur.entitlements');

  assert.ok(entitlements['aps-environment']);
  assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
    'applinks:$(HUDUR_LINK_HOST)',
  ]);
});

test('iOS asks only for the camera, Face ID and photos', () => {
  assert.deepEqual(usageKeys, [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS bundles each permission text in every language', () => {
  for (const language of LANGUAGES) {
    const path = `Hudur/${language}.lproj/InfoPlist.strings`;
    const keys = readText(`ios/${path}`).match(/^\w+(?= = "[^"]+";$)/gm);

    assert.deepEqual(keys, usageKeys, path);
    assert.ok(xcodeProject.hasFile(path), `the project lacks ${path}`);
  }
});

test('iOS bundles a privacy manifest that declares no tracking', () => {
  const path = 'Hudur/PrivacyInfo.xcprivacy';

  assert.equal(readPlist(`ios/${path}`).NSPrivacyTracking, false);
  assert.ok(xcodeProject.hasFile(path));
});

test('iOS registers the icon font', () => {
  assert.deepEqual(infoPlist.UIAppFonts, ['MaterialDesignIcons.ttf']);
});

test('React Native does not mirror by the phone’s language', () => {
  assert.equal(infoPlist.ExpoLocalization_supportsRTL, false);
  assert.match(
    readText('android/app/src/main/res/values/strings.xml'),
    /"ExpoLocalization_supportsRTL"[^>]*>false</,
  );
});

test('both projects have the version of app.json', () => {
  const { version } = JSON.parse(readText('app.json')).expo;

  assert.equal(infoPlist.CFBundleShortVersionString, version);
  assert.ok(gradleFile.includes(`versionName "${version}"`));
});

for (const platform of ['android', 'apple']) {
  test(`autolinking finds the lock and splash modules for ${platform}`, () => {
    const output = execFileSync(
      'node_modules/.bin/expo-modules-autolinking',
      ['resolve', '--platform', platform, '--json'],
      { encoding: 'utf8' },
    );

    assert.match(output, /LockSupportModule/);
    assert.match(output, /SplashScreenModule/);
  });
}
