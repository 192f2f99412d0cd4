// Checks the output of `expo export --source-maps`.
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import { getDirectoryArgument } from './getDirectoryArgument';
import {
  type HermesBundle,
  listHermesBundles,
  MAXIMUM_BUNDLE_BYTE_COUNT,
  readJson,
} from './hermesBundles';

/** Source maps name each file by its path from the repository root. */
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench|scripts)\/|^\/(app|src)\/.*\.test\.tsx?$/;

function checkBundle({ platform, bundlePath }: HermesBundle): void {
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

for (const bundle of listHermesBundles(getDirectoryArgument())) checkBundle(bundle);
