import { type PreviewServer, startPreviewServer } from './previewServer';

declare global {
  /** Shared with globalTeardown, which runs in the same process. */
  var previewServer: PreviewServer | undefined;
}

export default async function setUpPreview(): Promise<void> {
  globalThis.previewServer = await startPreviewServer();
  // Test files run in their own contexts, which inherit only the environment.
  process.env.PREVIEW_ORIGIN = globalThis.previewServer.origin;
}
