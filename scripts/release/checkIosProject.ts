// Checks the ios/ directory that `expo prebuild` generates.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { getDirectoryArgument } from './getDirectoryArgument';

const EXPECTED_ENTITLEMENTS = ['com.apple.developer.usernotifications.time-sensitive'];
const EXPECTED_BACKGROUND_MODES = ['audio', 'bluetooth-central', 'location'];
const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSLocalNetworkUsageDescription', // Added by expo-dev-client, whose build phase strips it from releases
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

const appDirectory = path.join(getDirectoryArgument(), 'Telltale');

function readAppFile(fileName: string): string {
  return readFileSync(path.join(appDirectory, fileName), 'utf8');
}

const entitlements: Record<string, unknown> = plist.parse(readAppFile('Telltale.entitlements'));
assert.deepEqual(Object.keys(entitlements), EXPECTED_ENTITLEMENTS);

const infoPlist: Record<string, unknown> = plist.parse(readAppFile('Info.plist'));
assert.deepEqual((infoPlist.UIBackgroundModes as string[]).sort(), EXPECTED_BACKGROUND_MODES);

const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_DESCRIPTIONS);
for (const key of usageKeys) {
  assert.doesNotMatch(String(infoPlist[key]), /PRODUCT_NAME/, `Library default text: key=${key}`);
}

assert.match(readAppFile('AppDelegate.swift'), /"SQLite".*isExcludedFromBackup = true/s);

console.log('iOS project: expected entitlements, modes and usage texts, no database backup');
