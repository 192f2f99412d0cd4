// Checks the android/ directory that `expo prebuild` generates. Gradle later merges in the
// libraries' manifests, except for the permissions that this manifest marks for removal.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { getDirectoryArgument } from './getDirectoryArgument';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET', // Map imagery
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];
const EXPECTED_REMOVALS = [
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

function checkPermissions({ manifest }: AndroidManifest): void {
  const declaredNames: string[] = [];
  const removedNames: string[] = [];
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    const names = attributes['tools:node'] === 'remove' ? removedNames : declaredNames;
    names.push(attributes['android:name'].replace('android.permission.', ''));
  }
  assert.deepEqual(declaredNames.sort(), EXPECTED_PERMISSIONS);
  assert.deepEqual(removedNames.sort(), EXPECTED_REMOVALS);
  assert.equal(manifest['uses-permission-sdk-23'], undefined);
}

function checkBackupExclusion(manifest: AndroidManifest, mainDirectory: string): void {
  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');

  const rules = readFileSync(path.join(mainDirectory, 'res/xml/data_extraction_rules.xml'), 'utf8');
  // expo-sqlite writes to the `file` domain, and AsyncStorage to `database`.
  for (const section of ['cloud-backup', 'device-transfer']) {
    for (const domain of ['file', 'database']) {
      assert.match(rules, RegExp(`<${section}>.*<exclude domain="${domain}".*</${section}>`, 's'));
    }
  }
}

async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const mainDirectory = path.join(projectDirectory, 'app/src/main');
  const manifestPath = path.join(mainDirectory, 'AndroidManifest.xml');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  checkPermissions(manifest);
  checkBackupExclusion(manifest, mainDirectory);
  console.log('Android project: expected permissions, no backup or transfer');
}

void checkAndroidProject(getDirectoryArgument());
