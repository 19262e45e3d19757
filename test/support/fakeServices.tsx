import { View } from 'react-native';

import type { Storage } from '@/database/storage';
import type { ConfirmOptions, HapticPattern, PickedFile, Services } from '@/services/services';

import { createId } from './builders';

export function createFakeServices(storage: Storage) {
  const filesByUri = new Map<string, { fileName: string; text: string }>();
  const device = {
    playedHaptics: [] as HapticPattern[],
    sharedFiles: [] as { fileName: string; text: string }[],
    confirmations: [] as ConfirmOptions[],
    /** The answer to every confirmation. */
    confirmAnswer: true,
    pickedFile: null as PickedFile | null,
    keepAwakeCount: 0,
    filesByUri,
  };

  function createFile(fileName: string, text: string) {
    const uri = `file:///${createId()}`;
    filesByUri.set(uri, { fileName, text });
    return uri;
  }

  const services = {
    openStorage: jest.fn(async () => storage),
    excludeStorageFromBackup: jest.fn(async (): Promise<boolean> => true),
    createId,
    haptics: {
      isSupported: true,
      play: (pattern) => void device.playedHaptics.push(pattern),
      cancel() {},
    },
    files: {
      writeExport: async (fileName, bytes) => createFile(fileName, Buffer.from(bytes).toString()),
      printPdf: jest.fn(async (fileName, html) => createFile(fileName, html)),
      shareFile: jest.fn(async (uri) => void device.sharedFiles.push(filesByUri.get(uri)!)),
      pickFile: async () => device.pickedFile,
      deleteTemporaryFiles: async () => filesByUri.clear(),
    },
    async confirm(options) {
      device.confirmations.push(options);
      return device.confirmAnswer;
    },
    keepScreenAwake() {
      device.keepAwakeCount += 1;
      return () => void (device.keepAwakeCount -= 1);
    },
    applyTheme: jest.fn(),
    DateTimePicker: ({ label, ...props }) => <View aria-label={label} {...props} />,
  } satisfies Services;

  return { services, device };
}

export function createPickedFile(content: string | Uint8Array, byteCount?: number) {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    byteCount: byteCount ?? bytes.length,
    readBytes: jest.fn(async () => bytes),
    deleteCopy: jest.fn(),
  };
}
