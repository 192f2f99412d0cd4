import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/preview');

export interface PreviewServer {
  origin: string;
  stopServer(): Promise<void>;
}

async function exportPreview(outputDirectory: string): Promise<void> {
  const exportArguments = ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...exportArguments],
    {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/** Exports the preview to a temporary directory and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'telltale-preview-'));
  const removeOutput = (): Promise<void> => rm(outputDirectory, { recursive: true, force: true });
  try {
    await exportPreview(outputDirectory);
  } catch (error) {
    await removeOutput();
    throw error;
  }
  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopServer: async () => {
      server.closeAllConnections();
      server.close();
      await removeOutput();
    },
  };
}
