import type { ComponentType } from 'react';

import type { Storage } from '@/database/storage';
import type { ThemeSetting } from '@/domain/settings';

export type HapticPattern = 'error' | 'selfCorrection' | 'undo' | 'warning' | 'pause' | 'timeLimit';

export interface HapticsService {
  /** False if the device has no haptic hardware. */
  isSupported: boolean;
  /** Cancels the pending pulses of the previous pattern. Never throws. */
  play(pattern: HapticPattern): void;
  cancel(): void;
}

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

/** In window coordinates. The share popover points at it on iPad. */
export interface ShareAnchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the app's temporary copy. */
  deleteCopy(): void;
}

export interface FileService {
  /** Returns the URI of the file. */
  writeExport(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Renders `html` on US Letter pages, and returns the URI of the file. */
  printPdf(fileName: string, html: string): Promise<string>;
  /** Resolves in the same way whether the user shared the file or canceled. */
  shareFile(uri: string, anchor: ShareAnchor | undefined): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteTemporaryFiles(): Promise<void>;
}

export interface DateTimePickerProps {
  label: string;
  value: Date;
  onChange(value: Date): void;
}

/** Everything that differs between a device, the browser preview and a test. */
export interface Services {
  openStorage(): Promise<Storage>;
  /** Resolves to whether the database is excluded from iCloud backup. Never rejects. */
  excludeStorageFromBackup(): Promise<boolean>;
  createId(): string;
  haptics: HapticsService;
  files: FileService;
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Keeps the display on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Applies `theme` to alerts, the keyboard and other system views. */
  applyTheme(theme: ThemeSetting): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
