import type { FileExporter } from '../../../src/platform/FileExporter';

/** Downloads the file in place of the share sheet. */
export function createDownloadExporter(): FileExporter {
  const objectUrls: string[] = [];
  return {
    createCsvFile(fileName) {
      const chunks: string[] = [];
      return {
        appendText: (text) => chunks.push(text),
        async openShareSheet() {
          const link = document.createElement('a');
          link.href = URL.createObjectURL(new Blob(chunks, { type: 'text/csv' }));
          link.download = fileName;
          link.click();
          objectUrls.push(link.href);
        },
      };
    },
    deleteExportedFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}
