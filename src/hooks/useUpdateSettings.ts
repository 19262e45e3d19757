import { useCallback } from 'react';

import { useServices } from '@/context/servicesContext';
import type { Settings } from '@/domain/settings';
import { getErrorMessage } from '@/domain/userFacingError';
import { useSettingsStore } from '@/stores/settingsStore';
import { showErrorToast } from '@/stores/toastStore';

/** The change shows at once. If it cannot be stored, it is reverted with a message. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { repository } = useServices();
  return useCallback(
    (changes) => {
      const previousEntries = Object.entries(useSettingsStore.getState()).filter(
        ([key]) => key in changes,
      );
      useSettingsStore.setState(changes);
      repository.updateSettings(changes).catch((error: unknown) => {
        useSettingsStore.setState(Object.fromEntries(previousEntries));
        showErrorToast(getErrorMessage(error, "The setting couldn't be saved."));
      });
    },
    [repository],
  );
}
