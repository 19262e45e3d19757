import { UserFacingError } from '@/domain/userFacingError';

import type { FileService } from './services';

const PDF_TIMEOUT_MS = 30_000;

/** Applies a timeout, because the print call never settles if the web content process ends. */
export async function printPdfWithTimeout(
  files: FileService,
  fileName: string,
  html: string,
): Promise<string> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = 'The PDF took too long to make. Try again, or choose fewer records.';
    timer = setTimeout(() => reject(new UserFacingError(message)), PDF_TIMEOUT_MS);
  });
  try {
    return await Promise.race([files.printPdf(fileName, html), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to null if the user cancels. A file over `maxBytes` is refused without being read. */
export async function pickFileBytes(
  files: FileService,
  maxBytes: number,
  tooLargeMessage: string,
): Promise<Uint8Array | null> {
  const file = await files.pickFile();
  if (file === null) return null;
  try {
    if (file.byteCount > maxBytes) throw new UserFacingError(tooLargeMessage);
    return await file.readBytes();
  } finally {
    file.deleteCopy();
  }
}
