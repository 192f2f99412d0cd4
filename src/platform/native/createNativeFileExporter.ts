import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';

import type { FileExporter } from '../FileExporter';

/** Files stay after sharing, because the receiving app can read them after the sheet has closed. */
export function createNativeFileExporter(): FileExporter {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  // Android rejects a share request while another is open.
  const runSerially = pLimit(1);

  return {
    createCsvFile(fileName) {
      const file = new File(exportDirectory, fileName);
      file.create({ intermediates: true, overwrite: true });
      return {
        appendText: (text) => file.write(text, { append: true }),
        openShareSheet: () => runSerially(() => shareAsync(file.uri, { mimeType: 'text/csv' })),
      };
    },
    deleteExportedFiles() {
      if (exportDirectory.exists) exportDirectory.delete();
    },
  };
}
