import { requireOptionalNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { Alert, Appearance } from 'react-native';

import { createStorage } from '@/database/storage';

import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeFiles } from './nativeFiles';
import { nativeHaptics } from './nativeHaptics';
import type { ConfirmOptions, Services } from './services';

const DATABASE_NAME = 'readtally.db';

/** Implemented in modules/backup-exclusion. Expo Go does not contain it. */
interface BackupExclusionModule {
  excludeDirectory(path: string): Promise<boolean>;
}

async function excludeStorageFromBackup(): Promise<boolean> {
  const nativeModule = requireOptionalNativeModule<BackupExclusionModule>('BackupExclusion');
  if (nativeModule === null) return false;
  return nativeModule.excludeDirectory(defaultDatabaseDirectory).catch(() => false);
}

function showConfirmAlert(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(options.title, options.message, [
      { text: options.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      {
        text: options.confirmLabel,
        style: options.isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(true),
      },
    ]);
  });
}

function keepScreenAwake(): () => void {
  // A tag for each call, so that a late release cannot cancel a newer activation.
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  };
}

export const nativeServices: Services = {
  openStorage: async () => createStorage(await openDatabaseAsync(DATABASE_NAME)),
  excludeStorageFromBackup,
  createId: randomUUID,
  haptics: nativeHaptics,
  files: nativeFiles,
  confirm: showConfirmAlert,
  keepScreenAwake,
  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  DateTimePicker: NativeDateTimePicker,
};
