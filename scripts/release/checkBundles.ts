// Checks the output of `expo export --source-maps`.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { getDirectoryArgument } from './getDirectoryArgument';

const MAXIMUM_BUNDLE_BYTE_COUNT = 6_500_000;
/** Source maps name each file by its path from the repository root. */
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench|scripts)\/|^\/(app|src)\/.*\.test\.tsx?$/;

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function checkBundle(platform: Platform, bundlePath: string): void {
  assert.equal(path.extname(bundlePath), '.hbc', `Not a Hermes bundle: bundlePath=${bundlePath}`);

  const byteCount = statSync(bundlePath).size;
  assert.ok(
    byteCount <= MAXIMUM_BUNDLE_BYTE_COUNT,
    `Bundle too large: platform=${platform}, byteCount=${byteCount}, maximum=${MAXIMUM_BUNDLE_BYTE_COUNT}`,
  );

  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // Without this, a change in the path format would make the next check pass on any bundle.
  assert.ok(
    sources.includes(ENTRY_SOURCE),
    `Source map lacks ${ENTRY_SOURCE}: platform=${platform}`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.ok(
    developmentSources.length === 0,
    `Bundle holds development code: platform=${platform}, sources=[${developmentSources}]`,
  );

  console.log(`${platform} bundle: ${(byteCount / 1e6).toFixed(2)} MB, no development code`);
}

const exportDirectory = getDirectoryArgument();
const { fileMetadata } = readJson<ExportMetadata>(path.join(exportDirectory, 'metadata.json'));
for (const platform of ['ios', 'android'] as const) {
  checkBundle(platform, path.join(exportDirectory, fileMetadata[platform].bundle));
}
