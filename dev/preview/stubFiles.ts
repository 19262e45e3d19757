import type { FileService, PickedFile } from '@/services/services';

const fileNamesByUri = new Map<string, string>();

function createFileUri(fileName: string, content: BlobPart): string {
  const uri = URL.createObjectURL(new Blob([content]));
  fileNamesByUri.set(uri, fileName);
  return uri;
}

function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      resolve({
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        deleteCopy: () => undefined,
      });
    };
    input.click();
  });
}

/** Sharing downloads the file. A browser cannot write a PDF, so a report downloads as its HTML. */
export const stubFiles: FileService = {
  writeExport: async (fileName, bytes) => createFileUri(fileName, bytes as Uint8Array<ArrayBuffer>),
  printPdf: async (fileName, html) => createFileUri(`${fileName}.html`, html),
  async shareFile(uri) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: fileNamesByUri.get(uri),
    }).click();
  },
  pickFile,
  async deleteTemporaryFiles() {
    for (const uri of fileNamesByUri.keys()) URL.revokeObjectURL(uri);
    fileNamesByUri.clear();
  },
};
