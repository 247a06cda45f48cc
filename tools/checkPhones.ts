// Checks what the phone builds ask for, in a prebuilt scratch copy, and the bundles of `build:phones`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const ANDROID = [
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.READ_CONTACTS',
  'com.android.vending.BILLING',
];
const IOS = [
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const scratch = mkdtempSync(join(tmpdir(), 'hvac-prebuild-'));

function read(pattern: string): string {
  const paths = globSync(pattern);
  assert.notEqual(paths.length, 0, `${pattern} is missing`);
  return paths.map((path) => readFileSync(path, 'utf8')).join('\n');
}

function checkAndroid(): void {
  const app = read(`${scratch}/android/app/src/main/AndroidManifest.xml`);
  const { dependencies } = JSON.parse(read('package.json')) as { dependencies: object };
  // Gradle would merge the libraries' manifests into the app's.
  const merged =
    app +
    read(`node_modules/{${Object.keys(dependencies).join()}}/android/src/main/AndroidManifest.xml`);
  const tags = merged.match(/<uses-permission[^>]*>/g) ?? [];
  const nameOf = (tag: string): string => /android:name="([^"]*)"/.exec(tag)?.[1] ?? '';
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  assert.deepEqual(
    [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort(),
    ANDROID,
  );
  assert.match(app, /android:allowBackup="false"/);
}

function checkIos(): void {
  const reasons = (pattern: string): string[] =>
    (read(`${scratch}/ios/*/${pattern}`).match(/NS\w+UsageDescription/g) ?? []).sort();
  for (const file of [
    'Info.plist',
    'Supporting/fr.lproj/InfoPlist.strings',
    'Supporting/en.lproj/InfoPlist.strings',
  ])
    assert.deepEqual(reasons(file), IOS, file);
  const privacy = read(`${scratch}/ios/*/PrivacyInfo.xcprivacy`);
  assert.match(privacy, /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  assert.match(privacy, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(read(`${scratch}/ios/*/AppDelegate.swift`), /isExcludedFromBackup = true/);
}

function checkBundles(): void {
  for (const platform of ['android', 'ios']) {
    const bundle = read(`dist/phones/_expo/static/js/${platform}/*.hbc`);
    assert.ok(
      bundle.includes('fr.hvacquoting.lifetime'),
      `The ${platform} bundle lacks the real store`,
    );
    assert.ok(
      !bundle.includes('simulated-store'),
      `The ${platform} bundle holds the simulated store`,
    );
  }
}

try {
  for (const path of ['app.json', 'package.json', 'assets', 'tools/withoutCloudBackup.js'])
    cpSync(path, join(scratch, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'));
  execFileSync('expo', ['prebuild', '--no-install'], {
    cwd: scratch,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  checkAndroid();
  checkIos();
  checkBundles();
  console.log(
    'The phone builds ask for the camera, contacts, photos, the network and billing, and nothing else.',
  );
} finally {
  rmSync(scratch, { recursive: true });
}
