import type { ExportFile, FileExporter } from '../../src/platform/FileExporter';

export class FakeFileExporter implements FileExporter {
  readonly chunksByFileName = new Map<string, string[]>();
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  /** When set, `appendText` throws it. */
  writeError: Error | null = null;

  createCsvFile(fileName: string): ExportFile {
    const chunks: string[] = [];
    this.chunksByFileName.set(fileName, chunks);
    return {
      appendText: (text) => {
        if (this.writeError) throw this.writeError;
        chunks.push(text);
      },
      openShareSheet: async () => {
        this.sharedFiles.push({ fileName, text: chunks.join('') });
      },
    };
  }

  deleteExportedFiles(): void {
    this.chunksByFileName.clear();
  }
}
