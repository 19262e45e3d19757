import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { DateTimePickerProps, Services } from '@/services/services';

import { previewControls } from './previewControls';
import { openPreviewStorage } from './previewStorage';
import { showStubDialog } from './stubDialog';
import { stubFiles } from './stubFiles';

function StubDateTimePicker({ label, value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={format(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={(event) => {
        const date = new Date(event.target.value);
        if (!Number.isNaN(date.getTime())) onChange(date);
      }}
    />
  );
}

export const previewServices: Services = {
  openStorage: openPreviewStorage,
  // A browser's storage is in no iCloud backup.
  excludeStorageFromBackup: async () => true,
  createId: () => crypto.randomUUID(),
  haptics: {
    isSupported: true,
    play: (pattern) => previewControls.playedHaptics.push(pattern),
    cancel: () => undefined,
  },
  files: stubFiles,
  confirm: showStubDialog,
  keepScreenAwake: () => () => undefined,
  applyTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
  DateTimePicker: StubDateTimePicker,
};
