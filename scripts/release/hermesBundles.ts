import { readFileSync } from 'node:fs';
import path from 'node:path';

export const MAXIMUM_BUNDLE_BYTE_COUNT = 6_500_000;

const PLATFORMS = ['ios', 'android'] as const;

export interface HermesBundle {
  platform: (typeof PLATFORMS)[number];
  bundlePath: string;
}

interface ExportMetadata {
  fileMetadata: Record<HermesBundle['platform'], { bundle: string }>;
}

export function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

/** `exportDirectory` is the output of `expo export` for both platforms. */
export function listHermesBundles(exportDirectory: string): HermesBundle[] {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(exportDirectory, 'metadata.json'));
  return PLATFORMS.map((platform) => ({
    platform,
    bundlePath: path.join(exportDirectory, fileMetadata[platform].bundle),
  }));
}
