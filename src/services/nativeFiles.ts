import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileService } from './services';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** The last two are the cache directories of expo-print and expo-document-picker. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

const PAGE_MARGIN_POINTS = 36;

/** Each export has its own directory, so that it never overwrites a file that is being shared. */
function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

export const nativeFiles: FileService = {
  async writeExport(fileName, bytes) {
    const file = createExportFile(fileName);
    file.write(bytes);
    return file.uri;
  },

  async printPdf(fileName, html) {
    const margin = PAGE_MARGIN_POINTS;
    const { uri } = await printToFileAsync({
      html,
      width: 612,
      height: 792,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
    });
    const file = createExportFile(fileName);
    await new File(uri).move(file);
    return file.uri;
  },

  shareFile: (uri, anchor) => shareAsync(uri, { anchor }),

  async pickFile() {
    // Every type can be picked, so that an unsupported file gets a message that says what to do.
    const [asset] = (await getDocumentAsync({ type: '*/*' })).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readBytes: () => file.bytes(), deleteCopy: () => file.delete() };
  },

  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
