import { shareAsync } from 'expo-sharing';

import { createNativeFileExporter } from './createNativeFileExporter';

const mockTextByUri = new Map<string, string>();
const mockDirectoryUris = new Set<string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Directory {
    uri: string;
    constructor(parentUri: string, name: string) {
      this.uri = `${parentUri}/${name}`;
    }
    get exists() {
      return mockDirectoryUris.has(this.uri);
    }
    delete() {
      if (!mockDirectoryUris.delete(this.uri)) throw new Error('Directory does not exist');
      mockTextByUri.clear();
    }
  }
  class File {
    uri: string;
    directory: Directory;
    constructor(directory: Directory, name: string) {
      this.directory = directory;
      this.uri = `${directory.uri}/${name}`;
    }
    create({ intermediates = false, overwrite = false } = {}) {
      if (intermediates) mockDirectoryUris.add(this.directory.uri);
      if (!this.directory.exists) throw new Error('Directory does not exist');
      if (mockTextByUri.has(this.uri) && !overwrite) throw new Error('File already exists');
      mockTextByUri.set(this.uri, '');
    }
    write(text: string, { append = false } = {}) {
      mockTextByUri.set(this.uri, (append ? mockTextByUri.get(this.uri) : '') + text);
    }
  }
  return { Directory, File, Paths: { cache: 'file:///cache' } };
});

const FILE_URI = 'file:///cache/exports/trip.csv';

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  mockTextByUri.clear();
  mockDirectoryUris.clear();
});

it('appends text in call order', () => {
  const file = createNativeFileExporter().createCsvFile('trip.csv');

  file.appendText('header\n');
  file.appendText('row\n');

  expect(mockTextByUri.get(FILE_URI)).toBe('header\nrow\n');
});

it('replaces a file with the same name', () => {
  const exporter = createNativeFileExporter();
  exporter.createCsvFile('trip.csv').appendText('old');

  exporter.createCsvFile('trip.csv');

  expect(mockTextByUri.get(FILE_URI)).toBe('');
});

it('shares the file URI as CSV', async () => {
  await createNativeFileExporter().createCsvFile('trip.csv').openShareSheet();

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: 'text/csv' });
});

it('opens one share sheet at a time', async () => {
  const events: string[] = [];
  jest.mocked(shareAsync).mockImplementation(async () => {
    events.push('open');
    await Promise.resolve();
    events.push('close');
  });
  const file = createNativeFileExporter().createCsvFile('trip.csv');

  await Promise.all([file.openShareSheet(), file.openShareSheet()]);

  expect(events).toEqual(['open', 'close', 'open', 'close']);
});

it('deletes the exported files', () => {
  const exporter = createNativeFileExporter();
  exporter.createCsvFile('trip.csv');

  exporter.deleteExportedFiles();

  expect(mockTextByUri.size).toBe(0);
});

it('does not throw on deletion when nothing was exported', () => {
  expect(() => createNativeFileExporter().deleteExportedFiles()).not.toThrow();
});
