export interface ExportFile {
  /** Appends `text` as UTF-8. Throws if the write fails. */
  appendText(text: string): void;
  /** Opens the system share sheet. Resolves when it closes, also on cancel. */
  openShareSheet(): Promise<void>;
}

export interface FileExporter {
  /** Creates an empty CSV file, replacing one with the same name. Throws if that fails. */
  createCsvFile(fileName: string): ExportFile;
  deleteExportedFiles(): void;
}
